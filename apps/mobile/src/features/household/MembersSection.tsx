import { Avatar, IconTile, List, ListRow, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { AddRow } from "./AddRow";
import { MAX_ADULT_COUNT } from "./schemas";
import { useHousehold } from "./useHousehold";
import { getOwnerName, roleLabels } from "./wording";

export function MembersSection() {
  const navigation = useNavigation();
  const { household, isOwner } = useHousehold();
  const { members, invites, memberId } = household;
  const adultCount = members.length + invites.filter(({ status }) => status === "pending").length;

  return (
    <Section
      title="Adults"
      detail={`${adultCount} of ${MAX_ADULT_COUNT}`}
      footnote={isOwner ? undefined : `Only ${getOwnerName(household)} can invite or remove people.`}
    >
      <List>
        {members.map(({ id, displayName, email, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={id === memberId ? `${displayName} (you)` : displayName}
            subtitle={[roleLabels[role], email].filter(Boolean).join(" · ")}
            onPress={isOwner && id !== memberId ? () => navigation.navigate("Member", { memberId: id }) : undefined}
          />
        ))}
        {invites.map(({ id, email, role, status }) => (
          <ListRow
            key={id}
            leading={<IconTile name="clock" tone="muted" />}
            title={email}
            subtitle={`${roleLabels[role]} · ${status === "pending" ? "Invited" : "Invite expired"}`}
            onPress={isOwner ? () => navigation.navigate("InviteDetail", { inviteId: id }) : undefined}
          />
        ))}
        {isOwner && <AddRow title="Invite an adult" onPress={() => navigation.navigate("Invite")} />}
      </List>
    </Section>
  );
}
