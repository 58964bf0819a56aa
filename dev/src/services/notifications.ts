import type { BackgroundRefreshService } from "@bookbag/mobile/src/services/backgroundRefresh";
import type { LocalNotification, LocalNotificationService } from "@bookbag/mobile/src/services/localNotifications";
import type { PushService, ReminderTarget } from "@bookbag/mobile/src/services/push";

import { createEmitter } from "./emitter";
import { FakePermission } from "./permission";

export class FakePush extends FakePermission implements PushService {
  /** The log of the tokens that the app has asked for. */
  readonly issuedTokens: string[] = [];
  private readonly token = `fake-token-${Math.random().toString(36).slice(2)}`;
  private readonly received = createEmitter<ReminderTarget>();
  private readonly opened = createEmitter<ReminderTarget>();

  readonly onReceive = this.received.subscribe;
  readonly onOpen = this.opened.subscribe;
  /** Fires a test notification while the app is open. */
  readonly fireNotification = this.received.emit;
  readonly tapNotification = this.opened.emit;

  constructor() {
    super("undetermined");
  }

  async getToken(): Promise<string> {
    this.issuedTokens.push(this.token);
    return this.token;
  }
}

export class FakeLocalNotifications implements LocalNotificationService {
  scheduled: LocalNotification[] = [];
  delivered: LocalNotification[] = [];

  /** Delivers what the system would have delivered by `instant`. */
  advanceTo(instant: string): void {
    const isDue = ({ fireAt }: LocalNotification) => Date.parse(fireAt) <= Date.parse(instant);
    this.delivered.push(...this.scheduled.filter(isDue));
    this.scheduled = this.scheduled.filter((notification) => !isDue(notification));
  }

  async replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async dismissDelivered(): Promise<void> {
    this.delivered = [];
  }
}

export function createFakeBackgroundRefresh() {
  const fake = {
    isRegistered: false,
    register: async () => void (fake.isRegistered = true),
    unregister: async () => void (fake.isRegistered = false),
  };
  return fake satisfies BackgroundRefreshService;
}
