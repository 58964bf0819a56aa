import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import type { LocalNotification } from "../../services/localNotifications";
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
  const { push, localNotifications, backgroundRefresh, clock, crashReporting } = useServices();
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

  const { mutate: replaceScheduled } = useMutation({
    scope: { id: "local-reminders" },
    mutationFn: (notifications: LocalNotification[]) => localNotifications.replaceScheduled(notifications),
    onError: (error) => reportError(crashReporting, error),
  });
  useEffect(() => {
    if (!isPermitted || !schedule) return;
    replaceScheduled(selectLocalNotifications(schedule, applyOperations(planItems ?? [], operations), clock.now()));
  }, [isPermitted, schedule, planItems, operations, clock, replaceScheduled]);

  useEffect(() => {
    if (isPermitted) backgroundRefresh.register().catch((error: unknown) => reportError(crashReporting, error));
  }, [isPermitted, backgroundRefresh, crashReporting]);

  // Each reminder that fires frees one of the 64 slots for a later one.
  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({ queryKey: planKeys.all })),
    [push, queryClient],
  );
}
