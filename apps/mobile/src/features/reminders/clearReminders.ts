import type { Services } from "../../services";

export async function clearReminders({ backgroundRefresh, localNotifications }: Services): Promise<void> {
  await localNotifications.replaceScheduled([]);
  await localNotifications.dismissDelivered();
  await backgroundRefresh.unregister();
}
