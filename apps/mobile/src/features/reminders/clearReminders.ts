import type { Services } from "../../services";

export async function clearReminders({ localNotifications }: Services): Promise<void> {
  await localNotifications.replaceScheduled([]);
  await localNotifications.dismissDelivered();
}
