import type { PlanItem, ReminderSchedule } from "@bookbag/api";

import type { LocalNotification } from "../../services/localNotifications";

/**
 * The notifications to schedule on this phone. `items` may know of a tick that the server has not had yet.
 * With push delivery there are none, so that nobody is reminded twice.
 */
export function selectLocalNotifications(
  schedule: ReminderSchedule,
  items: readonly PlanItem[],
  now: Date,
): LocalNotification[] {
  if (schedule.delivery === "push") return [];
  const closedIds = new Set(
    items.filter((item) => item.isDone || item.isCancelled || item.isDeleted).map(({ id }) => id),
  );
  return schedule.notifications.flatMap(({ fireAt, title, body, date, itemIds }) => {
    const [itemId, ...otherIds] = itemIds.filter((id) => !closedIds.has(id));
    if (!itemId || new Date(fireAt) <= now) return [];
    return { fireAt, title, body, target: otherIds.length === 0 ? { itemId, date } : { date } };
  });
}
