import type { Household, SubscriptionState } from "@bookbag/api";

export type BillingPlan = NonNullable<Household["subscriptionPlan"]>;

export interface BillingOffer {
  plan: BillingPlan;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

interface BillingStatus {
  /** The store's view, or null when it has none. Only the server's view decides what a household can do. */
  state: SubscriptionState | null;
  /** Empty when purchases are unavailable. */
  offers: BillingOffer[];
}

/** The store. Its results are signed transactions, which the server verifies. */
export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  /** Resolves to a signed transaction bound to `householdId`, or null when the user cancels. */
  purchase(plan: BillingPlan, householdId: string): Promise<string | null>;
  /** Resolves to the latest signed transaction, or null when there is none. */
  restore(): Promise<string | null>;
  /** Reports the signed transaction of each renewal or billing problem. Returns the unsubscribe function. */
  onChange(listener: (signedTransaction: string) => void): () => void;
}
