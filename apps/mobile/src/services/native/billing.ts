import type { BillingService } from "../billing";

/** No store is connected yet, so there is nothing to offer. The Paywall says so. */
export const unavailableBilling: BillingService = {
  getStatus: () => Promise.resolve({ state: null, offers: [] }),
  purchase: (plan) => Promise.reject(new Error(`No store offers plan "${plan}"`)),
  restore: () => Promise.resolve(null),
  onChange: () => () => undefined,
};
