import type { ReminderTarget } from "./push";

export interface LocalNotification {
  fireAt: string;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface LocalNotificationService {
  /** Makes `notifications` the only scheduled ones. Each has a distinct `fireAt`. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
}
