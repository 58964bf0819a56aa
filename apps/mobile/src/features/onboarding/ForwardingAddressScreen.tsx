import {
  BackHeader,
  Button,
  ButtonRow,
  Card,
  Intro,
  List,
  ListRow,
  Point,
  Screen,
  showToast,
  Stack,
  Text,
} from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { showError } from "../../errors/showError";
import { formatList } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import { useServices } from "../../services/context";
import { useSendingAddresses } from "../auth/useAccount";
import { useHousehold } from "../household/useHousehold";
import { useFirstLetterRedirect } from "./useFirstLetterRedirect";

export function ForwardingAddressScreen({ navigation, route }: StackScreenProps<"ForwardingAddress">) {
  const { sharing } = useServices();
  const { household } = useHousehold();
  const senderAddresses = useSendingAddresses();
  const isFirstVisit = route.params?.isFirstVisit;

  const copyAddress = () =>
    void sharing.copyText(household.inboundAddress).then(() => showToast({ message: "Address copied" }), showError);

  return (
    <Screen
      header={isFirstVisit ? undefined : <BackHeader onBack={navigation.goBack} />}
      footer={isFirstVisit && <FirstVisitFooter />}
      gap="xl"
    >
      <Intro title="Your forwarding address" message="School emails sent here become your plan." />
      <Card>
        <Text variant="bodyStrong" align="center" isSelectable>
          {household.inboundAddress}
        </Text>
        <Button label="Copy address" icon="copy" size="md" onPress={copyAddress} />
      </Card>
      <Stack gap="lg">
        <Point icon="person" title="Save it as a contact" message="Call it Bookbag, so that it’s quick to find." />
        <Point icon="mail" title="Forward a school email" message="Attachments too. We see only what you send." />
        <Point
          icon="calendar"
          title="Watch your plan fill in"
          message="Dates, deadlines and to-dos, for the right child."
        />
      </Stack>
      <List>
        <ListRow
          title="Forward from your own address"
          subtitle={
            senderAddresses.length > 0
              ? `We accept your letters from ${formatList(senderAddresses)}. Tap to add another.`
              : "Add your email address first, so that we accept your letters."
          }
          onPress={() => navigation.navigate("SendingAddresses")}
        />
      </List>
    </Screen>
  );
}

function FirstVisitFooter() {
  const navigation = useNavigation();
  useFirstLetterRedirect();
  return (
    <ButtonRow>
      <Button
        label="Snap a letter"
        icon="camera"
        variant="secondary"
        onPress={() => navigation.navigate("SnapLetter", { opensCamera: true })}
      />
      <Button label="Go to my plan" icon="calendar" variant="secondary" onPress={navigation.goBack} />
    </ButtonRow>
  );
}
