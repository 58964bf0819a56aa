import type { HttpAdapter } from "@bookbag/api";

import type { BillingService } from "./billing";
import type { CrashReportingService } from "./crashReporting";
import type { IdentityProviders } from "./identity";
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
  identityProviders: IdentityProviders;
  links: LinkService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  storage: StorageService;
}
