import type { Household, Member } from "@bookbag/api";

import { createRequiredContext } from "../../createRequiredContext";

const [HouseholdContext, useHouseholdContext] = createRequiredContext<Household>("HouseholdContext");

export { HouseholdContext };

export interface HouseholdView {
  household: Household;
  /** The signed-in member. */
  member: Member;
  isOwner: boolean;
  isReadOnly: boolean;
  timeZone: string;
}

/** The loaded household. Available on every screen of `HouseholdNavigator`. */
export function useHousehold(): HouseholdView {
  const household = useHouseholdContext();
  const member = household.members.find(({ id }) => id === household.memberId);
  if (!member) throw new Error("household.memberId is not in household.members");
  return {
    household,
    member,
    isOwner: member.role === "owner",
    isReadOnly: household.subscriptionState === "expired",
    timeZone: household.timeZone,
  };
}
