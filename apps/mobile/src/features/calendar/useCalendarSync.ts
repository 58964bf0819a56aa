import { useCallback, useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { usePlan } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { calendarStore } from "./calendarStore";
import { syncCalendar } from "./syncCalendar";

/** Returns a function that writes the current plan to the chosen calendar. A failure shows in Settings. */
export function useCalendarWriter(): () => void {
  const services = useServices();
  const { household } = useHousehold();
  const { items, from } = usePlan();
  return useCallback(() => {
    if (!from) return;
    syncCalendar(services, { household, items, from }).catch((error: unknown) =>
      reportError(services.crashReporting, error),
    );
  }, [services, household, items, from]);
}

/** Writes the plan to the chosen calendar after each change and each fetch. */
export function useCalendarSync(): void {
  const writeCalendar = useCalendarWriter();
  const { isFetching, dataUpdatedAt } = usePlan().query;
  const { calendarId } = calendarStore.useState();
  const isPermitted = usePermission("calendar").state === "granted";

  useEffect(() => {
    // A plan that is about to be replaced could undo what another phone wrote to a shared calendar.
    if (calendarId && isPermitted && !isFetching) writeCalendar();
  }, [calendarId, isPermitted, isFetching, dataUpdatedAt, writeCalendar]);
}
