import type { Services } from "@bookbag/mobile/src/services";

import { FakeBilling } from "./billing";
import { FakeCalendar } from "./calendar";
import { createFakeImages, createFakeIncomingShares, createFakeTextRecognition } from "./capture";
import { createEmitter } from "./emitter";
import { FakeDatePicker } from "./FakeDatePicker";
import { createFakeFiles } from "./files";
import { createFakeHaptics } from "./haptics";
import { createFakeIdentityProviders } from "./identity";
import { createFakeNetwork } from "./network";
import { createFakeBackgroundRefresh, FakeLocalNotifications, FakePush } from "./notifications";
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
    backgroundRefresh: createFakeBackgroundRefresh(),
    billing: new FakeBilling(environment.clock),
    calendar: new FakeCalendar(),
    crashReporting: createFakeCrashReporting(),
    files: createFakeFiles(),
    DatePicker: FakeDatePicker,
    haptics: createFakeHaptics(),
    identityProviders: createFakeIdentityProviders(),
    images: createFakeImages(environment.clock),
    incomingShares: createFakeIncomingShares(),
    links: createEmitter<string>(),
    localNotifications: new FakeLocalNotifications(),
    network: createFakeNetwork(),
    push: new FakePush(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    textRecognition: createFakeTextRecognition(environment.clock),
  };
  return services satisfies Services;
}
