/** What several scenarios arrange or do. */
import type { Household } from "@bookbag/api";
import { requireHousehold } from "@bookbag/dev/src/memory_server/route";

import type { Backend, ScenarioContext } from "./scenario";

export const SETTINGS = ["Household", "Settings"];

export const changeHousehold =
  (changes: Partial<Household>) =>
  ({ database }: Backend): Household =>
    Object.assign(requireHousehold(database), changes);

export const expireSubscription = changeHousehold({ subscriptionState: "expired" });

export const tapInOrder =
  (...labels: (string | RegExp)[]) =>
  ({ tap }: ScenarioContext): Promise<void> =>
    tap(...labels);

export const tapThenGoOffline =
  (...labels: (string | RegExp)[]) =>
  ({ tap, goOffline }: ScenarioContext): Promise<void> =>
    tap(...labels).then(goOffline);

/** For a screen that cannot be opened once the household is read-only. */
export const tapThenExpire =
  (...labels: (string | RegExp)[]) =>
  async (context: ScenarioContext): Promise<void> => {
    await context.tap(...labels);
    expireSubscription(context);
    context.server.publish("household");
    await context.tap("Just read my plan");
  };
