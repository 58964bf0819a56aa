import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { usePlan } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { calendarStore } from "./calendarStore";
import { syncCalendar } from "./syncCalendar";

/** Writes the plan to the chosen calendar after each change and each refetch. */
export function useCalendarSync(): void {
  const services = useServices();
  const { household } = useHousehold();
  const { query, items } = usePlan();
  const { calendarId } = calendarStore.useState();
  const isPermitted = usePermission("calendar").state === "granted";
  // A plan that is about to be replaced could undo what another phone wrote to a shared calendar.
  const from = query.isFetching ? undefined : query.data?.from;

  useEffect(() => {
    if (!calendarId || !isPermitted || !from) return;
    syncCalendar(services, { household, items, from }).catch((error: unknown) =>
      reportError(services.crashReporting, error),
    );
  }, [calendarId, isPermitted, from, household, items, services]);
}
