import { BackHeader, DetailRow, EmptyState, Intro, List, ListRow, Screen } from "@bookbag/ui";
import { useState } from "react";

import { formatDate, toLocalDate } from "../../format/dates";
import { ActionDialog } from "../../forms/ActionDialog";
import type { StackScreenProps } from "../../navigation/types";
import { useApi } from "../../session/context";
import { StatusNotices } from "../../sync";
import { useHousehold } from "./useHousehold";
import { useHouseholdRefresh } from "./useHouseholdMutation";
import { roleDescriptions, roleLabels } from "./wording";

export function MemberScreen({ navigation, route }: StackScreenProps<"Member">) {
  const api = useApi();
  const refreshHousehold = useHouseholdRefresh();
  const { household, timeZone } = useHousehold();
  const [dialog, setDialog] = useState<"transfer" | "remove" | null>(null);
  const member = household.members.find(({ id }) => id === route.params.memberId);
  const header = <BackHeader onBack={navigation.goBack} />;

  if (!member) {
    return (
      <Screen header={header}>
        <EmptyState icon="person" tone="muted" title="They’ve left your household" />
      </Screen>
    );
  }

  const name = member.displayName;
  const closeAndRefresh = () => {
    navigation.goBack();
    void refreshHousehold();
  };
  return (
    <Screen header={header}>
      <StatusNotices offlineMessage="Changes here need a connection." />
      <Intro title={name} message={roleDescriptions[member.role]} />
      <List>
        <DetailRow icon="person" label="Role" value={roleLabels[member.role]} />
        {member.email ? <DetailRow icon="mail" label="Email" value={member.email} /> : null}
        <DetailRow icon="event" label="Joined" value={formatDate(toLocalDate(member.joinedAt, timeZone), "full")} />
      </List>
      <List>
        <ListRow
          icon="household"
          tone="primary"
          title={`Make ${name} the owner`}
          onPress={() => setDialog("transfer")}
        />
        <ListRow icon="delete" tone="danger" title="Remove from household" onPress={() => setDialog("remove")} />
      </List>
      {dialog === "transfer" && (
        <ActionDialog
          title={`Make ${name} the owner?`}
          message={`${name} will manage members and the subscription. You’ll stay in the household, and only ${name} can hand it back.`}
          confirmLabel="Hand over"
          isDestructive={false}
          action={() => api.transferOwnership(member.id).then(closeAndRefresh)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === "remove" && (
        <ActionDialog
          title={`Remove ${name}?`}
          message={`${name} will lose the plan, the letters and their reminders straight away. Letters they sent stay here.`}
          confirmLabel="Remove"
          action={() => api.removeMember(member.id).then(closeAndRefresh)}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
