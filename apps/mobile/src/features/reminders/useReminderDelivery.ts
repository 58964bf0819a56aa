import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { useApi } from "../../session/context";
import { applyOperations, planKeys, usePlan, useQueuedOperations } from "../../sync";
import { selectLocalNotifications } from "./localReminders";
import { registerDevice } from "./registerDevice";

/** Under the plan's key, so that whatever refetches the plan refetches the reminders. */
export const remindersKey = [...planKeys.all, "reminders"];

/** Registers the phone for push, and keeps its local reminders equal to the server's schedule. */
export function useReminderDelivery(): void {
  const api = useApi();
  const { push, localNotifications, clock, crashReporting } = useServices();
  const queryClient = useQueryClient();
  const isPermitted = usePermission("push").state === "granted";
  const planItems = usePlan().query.data?.items;
  const operations = useQueuedOperations();
  const { data: schedule } = useQuery({ queryKey: remindersKey, queryFn: api.getReminders, enabled: isPermitted });

  // As a query it runs again on each reconnection, which covers a failure and a changed token.
  useQuery({
    queryKey: ["device-registration"],
    queryFn: () => registerDevice(push, api),
    enabled: isPermitted,
    meta: { persist: false },
  });

  useEffect(() => {
    if (!isPermitted || !schedule) return;
    const notifications = selectLocalNotifications(schedule, applyOperations(planItems ?? [], operations), clock.now());
    localNotifications.replaceScheduled(notifications).catch((error: unknown) => reportError(crashReporting, error));
  }, [isPermitted, schedule, planItems, operations, clock, localNotifications, crashReporting]);

  // Each reminder that fires frees one of the 64 slots for a later one.
  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({ queryKey: planKeys.all })),
    [push, queryClient],
  );
}
