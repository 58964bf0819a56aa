import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { defineDeviceStore } from "../../storage/deviceStore";
import { usePlan } from "../../sync";

/** Android still allows a second prompt after a refusal, so the system's state does not show the first. */
const promptStore = defineDeviceStore("bookbag.reminderPrompt", 1, { hasPrompted: false });

/**
 * Asks for notification permission once: when the plan first holds something to be reminded of,
 * and no other screen covers the caller. By then the reason for the prompt is plain.
 */
export function useReminderPrompt(): void {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const { items } = usePlan();
  const { state, request } = usePermission("push");
  const store = promptStore.useStoreApi();
  const { hasPrompted, isLoaded } = promptStore.useState();
  const canPrompt = isFocused && isLoaded && !hasPrompted && state === "undetermined";

  useEffect(() => {
    if (!canPrompt || !items.some(({ dueAt, isDone }) => dueAt && !isDone && new Date(dueAt) > clock.now())) return;
    store.setState({ hasPrompted: true });
    void request();
  }, [canPrompt, items, clock, store, request]);
}
