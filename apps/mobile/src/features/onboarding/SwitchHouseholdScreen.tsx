import { useState } from "react";

import { useHousehold } from "../household/useHousehold";
import { DeleteHouseholdDialog, HandOverDialog, LeaveDialog } from "../settings/exitDialogs";
import { JoinScreen } from "./JoinScreen";

const PREFACE = "You can be in only one household at a time. Your invite stays valid.";

/** Join, for someone who must first leave their current household. */
export function SwitchHouseholdScreen() {
  const { household, member, isOwner } = useHousehold();
  const [isExitOffered, setIsExitOffered] = useState(false);
  const OwnerDialog = household.members.length === 1 ? DeleteHouseholdDialog : HandOverDialog;
  const ExitDialog = isOwner ? OwnerDialog : LeaveDialog;
  return (
    <>
      <JoinScreen defaultName={member.displayName} onAlreadyMember={() => setIsExitOffered(true)} />
      {isExitOffered && <ExitDialog preface={PREFACE} onClose={() => setIsExitOffered(false)} />}
    </>
  );
}
