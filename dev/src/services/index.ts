import type { Services } from "@bookbag/mobile/src/services";

import { FakeBilling } from "./billing";
import { createEmitter } from "./emitter";
import { FakeDatePicker } from "./FakeDatePicker";
import { createFakeHaptics } from "./haptics";
import { createFakeIdentityProviders } from "./identity";
import { createFakeNetwork } from "./network";
import { createFakeStorage } from "./storage";
import { createFakeCrashReporting, createFakeSharing } from "./system";

/** Each fake has the members of its service, and more that let a test drive and inspect it. */
export type FakeServices = ReturnType<typeof createFakeServices>;

export type Environment = Pick<Services, "apiUrl" | "httpAdapter" | "openWebSocket" | "clock">;

/** A stand-in for every device capability, for tests and the browser preview. */
export function createFakeServices(environment: Environment) {
  const services = {
    ...environment,
    appVersion: "1.0.0",
    openSettings: async (): Promise<void> => undefined,
    hideSplashScreen: (): void => undefined,
    billing: new FakeBilling(environment.clock),
    crashReporting: createFakeCrashReporting(),
    DatePicker: FakeDatePicker,
    haptics: createFakeHaptics(),
    identityProviders: createFakeIdentityProviders(),
    links: createEmitter<string>(),
    network: createFakeNetwork(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
  return services satisfies Services;
}
