import type { HttpAdapter } from "@bookbag/api";

import type { BillingService } from "./billing";
import type { CrashReportingService } from "./crashReporting";
import type { DatePickerComponent } from "./datePicker";
import type { HapticsService } from "./haptics";
import type { IdentityProviders } from "./identity";
import type { NetworkService } from "./network";
import type { SecureStorageService, StorageService } from "./storage";
import type { Clock, LinkService, SharingService } from "./system";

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
  billing: BillingService;
  clock: Clock;
  crashReporting: CrashReportingService;
  DatePicker: DatePickerComponent;
  haptics: HapticsService;
  identityProviders: IdentityProviders;
  links: LinkService;
  network: NetworkService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  storage: StorageService;
}
