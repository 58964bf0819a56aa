import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { usePlan } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { calendarStore } from "./calendarStore";
import { syncCalendar, type PlanSnapshot } from "./syncCalendar";

/** Mutations with one scope run in order. Two writers at once would each create the missing events. */
export const calendarScope = { id: "calendar" };

/** Writes the plan to the chosen calendar after each change and each refetch. */
export function useCalendarSync(): void {
  const services = useServices();
  const { household } = useHousehold();
  const { query, items } = usePlan();
  const { calendarId } = calendarStore.useState();
  const isPermitted = usePermission("calendar").state === "granted";
  const { mutate: writePlan } = useMutation({
    scope: calendarScope,
    mutationFn: (plan: PlanSnapshot) => syncCalendar(services, plan),
    onError: (error) => reportError(services.crashReporting, error),
  });
  // A plan that is about to be replaced could undo what another phone wrote to a shared calendar.
  const from = query.isFetching ? undefined : query.data?.from;

  useEffect(() => {
    if (calendarId && isPermitted && from) writePlan({ household, items, from });
  }, [calendarId, isPermitted, from, household, items, writePlan]);
}
