import { List, ListRow, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useHousehold } from "../household/useHousehold";
import { getOwnerName } from "../household/wording";
import { DeleteAccountDialog, DeleteHouseholdDialog, HandOverDialog, LeaveDialog, SignOutDialog } from "./exitDialogs";

export function AccountSection() {
  const navigation = useNavigation();
  const { household, isOwner } = useHousehold();
  const [dialog, setDialog] = useState<"signOut" | "leave" | "handOver" | "deleteAccount" | "deleteHousehold" | null>(
    null,
  );
  const isSoleMember = household.members.length === 1;
  const closeDialog = () => setDialog(null);

  return (
    <Section
      title="Account"
      footnote={isOwner ? undefined : `To delete the household’s data, ask ${getOwnerName(household)}, who owns it.`}
    >
      <List>
        <ListRow icon="invite" title="Join another household" onPress={() => navigation.navigate("Join")} />
        <ListRow icon="signOut" tone="primary" title="Sign out" onPress={() => setDialog("signOut")} />
      </List>
      <List>
        {isOwner ? (
          <ListRow
            icon="household"
            tone="danger"
            title="Delete household"
            onPress={() => setDialog("deleteHousehold")}
          />
        ) : (
          <ListRow icon="household" tone="danger" title="Leave household" onPress={() => setDialog("leave")} />
        )}
        <ListRow
          icon="delete"
          tone="danger"
          title="Delete account"
          onPress={() => setDialog(isOwner && !isSoleMember ? "handOver" : "deleteAccount")}
        />
      </List>
      {dialog === "signOut" && <SignOutDialog onClose={closeDialog} />}
      {dialog === "leave" && <LeaveDialog onClose={closeDialog} />}
      {dialog === "handOver" && <HandOverDialog onClose={closeDialog} />}
      {dialog === "deleteHousehold" && <DeleteHouseholdDialog onClose={closeDialog} />}
      {dialog === "deleteAccount" && (
        <DeleteAccountDialog
          preface={
            isSoleMember ? `You’re the only adult in ${household.name}, so its plan and letters go too.` : undefined
          }
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
