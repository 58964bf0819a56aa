import { useMembershipCheck } from "../features/household/useMembershipCheck";

/** Runs what must happen on every screen while a member is signed in. */
export function HouseholdEffects() {
  useMembershipCheck();
  return null;
}
