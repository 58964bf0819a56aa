import { useBillingEffects } from "../features/billing/useBillingEffects";
import { useMembershipCheck } from "../features/household/useMembershipCheck";
import { useInviteLink } from "../features/onboarding/useInviteLink";
import { useLiveUpdates } from "../sync";

/** Runs what must happen on every screen while a member is signed in. */
export function HouseholdEffects() {
  useMembershipCheck();
  useBillingEffects();
  useInviteLink();
  useLiveUpdates();
  return null;
}
