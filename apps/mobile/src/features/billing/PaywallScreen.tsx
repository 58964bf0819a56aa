import { BackHeader, Banner, Button, Intro, Logo, Point, Screen, Stack } from "@bookbag/ui";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { formatCount } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { getOwnerName } from "../household/wording";
import { Checkout } from "./Checkout";
import { describeSubscription } from "./describeSubscription";

export function PaywallScreen({ navigation }: StackScreenProps<"Paywall">) {
  const { household, isOwner, isReadOnly } = useHousehold();
  const { title, detail } = describeSubscription(household, useToday());
  const isFocused = useIsFocused();
  const { queuedSourceCount } = household;
  const hasSpaceForLogo = !isOwner || !isReadOnly;

  // Once the owner has subscribed, this screen has nothing for anyone else.
  useEffect(() => {
    if (isFocused && !isOwner && !isReadOnly) navigation.goBack();
  }, [isFocused, isOwner, isReadOnly, navigation]);

  return (
    <Screen
      header={<BackHeader isModal onBack={navigation.goBack} />}
      footer={isReadOnly && <Button label="Just read my plan" variant="secondary" onPress={navigation.goBack} />}
    >
      {hasSpaceForLogo && (
        <Stack paddingX="xs" paddingTop="md">
          <Logo size={56} />
        </Stack>
      )}
      <Intro title={title} message={detail} />
      {queuedSourceCount > 0 && (
        <Banner
          icon="sources"
          title={`${formatCount(queuedSourceCount, "letter")} waiting`}
          message="Kept safe, and read as soon as you’re subscribed."
        />
      )}
      <Stack gap="lg" paddingTop="xs" canGrow>
        <Point
          icon="mail"
          title="Every letter, read for you"
          message="Emails, photos and school calendars in one plan."
        />
        <Point icon="bell" title="Reminded in good time" message="Forms, kit, payments and dress-down days." />
        <Point icon="household" title="One price for the household" message="Up to 5 adults, on their own phones." />
      </Stack>
      {isOwner ? (
        <Checkout />
      ) : (
        <Banner
          icon="person"
          tone="default"
          title={`${getOwnerName(household)} manages the subscription`}
          message="When they subscribe, it covers you too."
        />
      )}
    </Screen>
  );
}
