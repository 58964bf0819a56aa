import { useMembershipCheck } from "../features/household/useMembershipCheck";
import { useLiveUpdates } from "../sync";

/** Runs what must happen on every screen while a member is signed in. */
export function HouseholdEffects() {
  useMembershipCheck();
  useLiveUpdates();
  return null;
}
