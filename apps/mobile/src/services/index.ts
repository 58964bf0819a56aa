import type { HttpAdapter } from "@bookbag/api";

import type { BackgroundRefreshService } from "./backgroundRefresh";
import type { BillingService } from "./billing";
import type { CalendarService } from "./calendar";
import type { CrashReportingService } from "./crashReporting";
import type { DatePickerComponent } from "./datePicker";
import type { FileService } from "./files";
import type { HapticsService } from "./haptics";
import type { IdentityProviders } from "./identity";
import type { ImageService } from "./images";
import type { IncomingShareService } from "./incomingShares";
import type { LocalNotificationService } from "./localNotifications";
import type { NetworkService } from "./network";
import type { PushService } from "./push";
import type { SecureStorageService, StorageService } from "./storage";
import type { Clock, LinkService, SharingService } from "./system";
import type { TextRecognitionService } from "./textRecognition";

/** Everything that the app needs from outside. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  /** Replaces the HTTP transport. */
  httpAdapter?: HttpAdapter;
  openWebSocket(url: string): WebSocket;
  appVersion: string;
  /** Opens the app's page in the system's Settings. */
  openSettings(): Promise<void>;
  hideSplashScreen(): void;
  backgroundRefresh: BackgroundRefreshService;
  billing: BillingService;
  calendar: CalendarService;
  clock: Clock;
  crashReporting: CrashReportingService;
  files: FileService;
  DatePicker: DatePickerComponent;
  haptics: HapticsService;
  identityProviders: IdentityProviders;
  images: ImageService;
  incomingShares: IncomingShareService;
  links: LinkService;
  localNotifications: LocalNotificationService;
  network: NetworkService;
  push: PushService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  storage: StorageService;
  textRecognition: TextRecognitionService;
}
