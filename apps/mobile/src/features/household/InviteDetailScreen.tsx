import type { Invite } from "@bookbag/api";
import { BackHeader, Button, Card, EmptyState, Intro, List, ListRow, Screen, showToast, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { showError } from "../../errors/showError";
import { formatDate, toLocalDate } from "../../format/dates";
import { ActionDialog } from "../../forms/ActionDialog";
import type { StackScreenProps } from "../../navigation/types";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { StatusNotices } from "../../sync";
import { useHousehold } from "./useHousehold";
import { useHouseholdMutation, useHouseholdRefresh } from "./useHouseholdMutation";

export function InviteDetailScreen({ navigation, route }: StackScreenProps<"InviteDetail">) {
  const invite = useHousehold().household.invites.find(({ id }) => id === route.params.inviteId);
  return (
    <Screen
      header={<BackHeader onBack={navigation.goBack} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <StatusNotices offlineMessage="Changes here need a connection." />
      {invite ? (
        <InviteDetail invite={invite} />
      ) : (
        <EmptyState
          icon="invite"
          title="This invite is no longer waiting"
          message="If they’ve joined, you’ll find them in Household."
        />
      )}
    </Screen>
  );
}

function InviteDetail({ invite }: { invite: Invite }) {
  const api = useApi();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { household, isReadOnly, timeZone } = useHousehold();
  const refreshHousehold = useHouseholdRefresh();
  const resend = useHouseholdMutation(api.resendInvite, showError);
  const [isRevoking, setIsRevoking] = useState(false);
  const isPending = invite.status === "pending";
  const shareText = `Join ${household.name} on Bookbag. Sign in with ${invite.email} and enter the invite code ${invite.code}.`;

  async function revokeInvite(): Promise<void> {
    await api.revokeInvite(invite.id);
    navigation.goBack();
    void refreshHousehold();
  }

  return (
    <>
      <Intro
        title={isPending ? "Invite sent" : "Invite expired"}
        message={isPending ? `We’ve emailed this code to ${invite.email}.` : `${invite.email} didn’t join in time.`}
      />
      {isPending && (
        <Card gap="sm">
          <Text variant="largeTitle" align="center" isHeading={false} isSelectable>
            {invite.code}
          </Text>
          <Text variant="secondary" tone="muted" align="center">
            Works until {formatDate(toLocalDate(invite.expiresAt, timeZone), "long")}
          </Text>
          <Button
            label="Share code"
            icon="export"
            variant="secondary"
            size="md"
            onPress={() => void sharing.shareText(shareText).catch(showError)}
          />
        </Card>
      )}
      <List>
        <ListRow
          icon="mail"
          tone="primary"
          title="Send again"
          isDisabled={isReadOnly || resend.isPending}
          onPress={() => resend.mutate(invite.id, { onSuccess: () => showToast({ message: "Invite sent again" }) })}
        />
        <ListRow icon="delete" tone="danger" title="Cancel invite" onPress={() => setIsRevoking(true)} />
      </List>
      {isRevoking && (
        <ActionDialog
          title="Cancel this invite?"
          message={`The code sent to ${invite.email} will stop working.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          action={revokeInvite}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
