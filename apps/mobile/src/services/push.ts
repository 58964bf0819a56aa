import type { PermissionState } from "./permission";

/** What a reminder opens: its item, or its day (YYYY-MM-DD) when it covers several items. */
export interface ReminderTarget {
  itemId?: string;
  date: string;
}

export interface PushService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to the APNs or FCM device token. */
  getToken(): Promise<string>;
  /** Reports each reminder that arrives in the foreground. Returns the unsubscribe function. */
  onReceive(listener: (target: ReminderTarget) => void): () => void;
  /** Reports each tapped reminder, including the one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: (target: ReminderTarget) => void): () => void;
}
