import type { SubscriptionState } from "@bookbag/api";
import type { BillingOffer, BillingPlan, BillingService } from "@bookbag/mobile/src/services/billing";
import type { Clock } from "@bookbag/mobile/src/services/system";

import { signTransaction } from "../../billing/signTransaction";
import { createEmitter } from "./emitter";

const DAY_SECONDS = 86_400;
const PERIOD_DAYS: Record<BillingPlan, number> = { monthly: 30, yearly: 365 };

/** A store with example prices. */
export class FakeBilling implements BillingService {
  offers: BillingOffer[] = [
    { plan: "yearly", price: "£29.99" },
    { plan: "monthly", price: "£3.99" },
  ];
  /** How `purchase` and `restore` end. */
  outcome: "success" | "cancellation" | "failure" = "success";

  private state: SubscriptionState = "trial";
  private subscription: { plan: BillingPlan; householdId: string } | null = null;
  private readonly changes = createEmitter<string>();

  constructor(private readonly clock: Clock) {}

  async getStatus() {
    return { state: this.state, offers: this.offers };
  }

  async purchase(plan: BillingPlan, householdId: string) {
    if (this.outcome === "success") {
      this.subscription = { plan, householdId };
      this.state = "active";
    }
    return this.restore();
  }

  async restore() {
    if (this.outcome === "failure") throw new Error('FakeBilling.outcome is "failure"');
    return this.outcome === "success" ? this.signSubscription() : null;
  }

  onChange(listener: (signedTransaction: string) => void) {
    return this.changes.subscribe(listener);
  }

  /** Simulates a renewal, a billing problem or a lapse. */
  setState(state: SubscriptionState): void {
    this.state = state;
    const signedTransaction = this.signSubscription();
    if (signedTransaction) this.changes.emit(signedTransaction);
  }

  private signSubscription(): string | null {
    if (!this.subscription) return null;
    const now = Math.floor(this.clock.now().getTime() / 1000);
    return signTransaction({
      ...this.subscription,
      originalTransactionId: `dev-${this.subscription.householdId}`,
      expiresAt: this.state === "active" ? now + PERIOD_DAYS[this.subscription.plan] * DAY_SECONDS : now,
      billingIssueAt: this.state === "grace" ? now : undefined,
      iat: now,
    });
  }
}
