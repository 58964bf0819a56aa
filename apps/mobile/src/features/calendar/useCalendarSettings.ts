import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { calendarStore } from "./calendarStore";
import { stopCalendarSync } from "./syncCalendar";
import { useCalendarWriter } from "./useCalendarSync";

export type CalendarSettingsState = ReturnType<typeof useCalendarSettings>;

export function useCalendarSettings() {
  const services = useServices();
  const today = useToday();
  const { household } = useHousehold();
  const retrySync = useCalendarWriter();
  const store = calendarStore.useStoreApi();
  const { calendarId, lastSyncedAt, problem, isLoaded } = calendarStore.useState();
  const permission = usePermission("calendar");
  const [wasRefused, setWasRefused] = useState(false);
  const [openDialog, setOpenDialog] = useState<"choose" | "stop">();
  const isPermitted = permission.state === "granted";

  const calendarsQuery = useQuery({
    queryKey: ["device-calendars"],
    queryFn: () => services.calendar.listWritableCalendars(),
    enabled: isPermitted,
    staleTime: 0,
    meta: { persist: false },
  });

  async function startSync(): Promise<void> {
    const isGranted = (await permission.request()) === "granted";
    setWasRefused(!isGranted);
    if (isGranted) setOpenDialog("choose");
  }

  return {
    calendarsQuery,
    calendarId,
    lastSyncedAt,
    problem,
    openDialog,
    isReady: isLoaded && permission.state !== undefined,
    isOn: isPermitted && calendarId !== null,
    needsPermission: !isPermitted && (wasRefused || permission.state === "denied"),
    setIsOn: (isOn: boolean) => (isOn ? void startSync() : setOpenDialog("stop")),
    openChooser: () => setOpenDialog("choose"),
    closeDialog: () => setOpenDialog(undefined),
    openSettings: () => void services.openSettings(),
    stopSync: (shouldRemoveEvents: boolean) =>
      stopCalendarSync(services, { householdId: household.id, today, shouldRemoveEvents }),
    retrySync,
    chooseCalendar(chosenId: string) {
      store.setState({ calendarId: chosenId });
      setOpenDialog(undefined);
    },
  };
}
