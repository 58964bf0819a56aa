import type { Services } from "@bookbag/mobile/src/services";
import { createNativeServices } from "@bookbag/mobile/src/services/native";

import { FakeBilling } from "./billing";

/** The development build: the phone's own capabilities, with a fake store. */
export function createDevServices(): Services {
  const services = createNativeServices();
  return { ...services, billing: new FakeBilling(services.clock) };
}
