import { refreshInBackground } from "@bookbag/mobile/src/background/refreshInBackground";
import type { Services } from "@bookbag/mobile/src/services";
import { createNativeServices } from "@bookbag/mobile/src/services/native";
import { defineBackgroundRefresh } from "@bookbag/mobile/src/services/native/backgroundRefresh";

import { FakeBilling } from "./billing";

/** The development build: the phone's own capabilities, with a fake store. */
export function createDevServices(): Services {
  const nativeServices = createNativeServices();
  const services = { ...nativeServices, billing: new FakeBilling(nativeServices.clock) };
  defineBackgroundRefresh(() => refreshInBackground(services));
  return services;
}
