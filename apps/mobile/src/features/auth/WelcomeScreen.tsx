import {
  Banner,
  Button,
  Card,
  childColours,
  Icon,
  IconTile,
  Inline,
  Intro,
  List,
  ListRow,
  Logo,
  Quotation,
  Screen,
  Stack,
  Text,
} from "@bookbag/ui";

import { useSessionState } from "../../session/context";
import { usePendingInvite } from "../onboarding/pendingInvite";
import { IdentityButtons } from "./IdentityButtons";
import type { AuthScreenProps } from "./types";

export function WelcomeScreen({ navigation }: AuthScreenProps<"Welcome">) {
  const state = useSessionState();
  const { invite } = usePendingInvite();
  const isExpired = state.status === "signed_out" && state.isExpired;

  return (
    <Screen
      footer={
        <>
          <IdentityButtons />
          <Button label="Continue with email" icon="mail" onPress={() => navigation.navigate("Email")} />
        </>
      }
    >
      <Inline paddingX="xs">
        <Logo size={36} />
        <Text variant="title" tone="primary">
          Bookbag
        </Text>
      </Inline>
      <Stack gap="lg" justify="center" canGrow>
        <Intro
          title="Every school letter, one family plan"
          message="Forward an email or snap a letter, and we find the dates. Bookbag never reads your inbox."
        />
        {invite && <Banner icon="invite" title="You’ve been invited" message="Sign in to join your family’s plan." />}
        {isExpired && <Banner icon="lock" title="Please sign in again" message="Your plan is just as you left it." />}
        <Example />
      </Stack>
    </Screen>
  );
}

function Example() {
  const childColour = childColours[0].light.solid;
  return (
    <Stack gap="sm">
      <Card>
        <Quotation
          before="…museum trip on "
          highlight="Friday 14th. Please pay £5 by the 7th"
          after=" to cover the coach."
        />
      </Card>
      <Stack align="center">
        <Icon name="chevronDown" tone="muted" />
      </Stack>
      <List>
        <ListRow
          leading={<IconTile name="deadline" childColour={childColour} />}
          title="Pay £5 for the trip"
          value="Fri 7"
        />
        <ListRow leading={<IconTile name="event" childColour={childColour} />} title="Museum trip" value="Fri 14" />
      </List>
    </Stack>
  );
}
