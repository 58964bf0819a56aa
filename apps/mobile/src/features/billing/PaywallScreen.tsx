import { BackHeader, Banner, Button, Intro, OptionList, Point, Screen, Skeleton, Stack, Text } from "@bookbag/ui";
import { useState } from "react";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { formatCount } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import type { BillingOffer, BillingPlan } from "../../services/billing";
import { QueryState, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { getOwnerName } from "../household/wording";
import { describeSubscription, planLabels } from "./describeSubscription";
import { usePurchase } from "./usePurchase";

const periods: Record<BillingPlan, string> = { monthly: "a month", yearly: "a year" };

export function PaywallScreen({ navigation }: StackScreenProps<"Paywall">) {
  const { household, isOwner, isReadOnly } = useHousehold();
  const { title, detail } = describeSubscription(household, useToday());
  const { queuedSourceCount } = household;

  return (
    <Screen header={<BackHeader isModal onBack={navigation.goBack} />}>
      <Intro title={title} message={detail} />
      {queuedSourceCount > 0 && (
        <Banner
          icon="sources"
          title={`${formatCount(queuedSourceCount, "letter")} waiting`}
          message="Kept safe, and read as soon as you’re subscribed."
        />
      )}
      <Stack gap="lg" justify="center" canGrow>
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
      {isReadOnly && <Button label="Just read my plan" variant="secondary" onPress={navigation.goBack} />}
    </Screen>
  );
}

function Checkout() {
  const { subscriptionState, subscriptionPlan } = useHousehold().household;
  const { statusQuery, checkout } = usePurchase();
  const currentPlan = subscriptionState === "active" ? subscriptionPlan : null;
  const [plan, setPlan] = useState<BillingPlan>(currentPlan ?? "yearly");
  const isRestoring = checkout.isPending && checkout.variables === "restore";

  const toOption = (offer: BillingOffer) => ({
    value: offer.plan,
    label: planLabels[offer.plan],
    description: `${offer.price} ${periods[offer.plan]}${offer.plan === currentPlan ? " · Your plan" : ""}`,
  });

  return (
    <QueryState query={statusQuery} skeleton={<Skeleton rowCounts={[2]} />}>
      {({ offers }) =>
        offers.length === 0 ? (
          <Banner
            icon="info"
            tone="default"
            title="Purchases aren’t available yet"
            message="This version of Bookbag can’t take payments. Your plan and letters are safe."
          />
        ) : (
          <Stack gap="sm">
            <OptionList options={offers.map(toOption)} selectedValue={plan} onSelect={setPlan} />
            <Text variant="secondary" tone="muted" align="center">
              Renews until you cancel in your phone’s settings.
            </Text>
            <ErrorNotice error={checkout.error} />
            <Button
              label={currentPlan ? "Change plan" : "Subscribe"}
              isDisabled={plan === currentPlan || isRestoring}
              isLoading={checkout.isPending && !isRestoring}
              onPress={() => checkout.mutate(plan)}
            />
            <Button
              label="Restore purchases"
              variant="text"
              size="md"
              isDisabled={checkout.isPending && !isRestoring}
              isLoading={isRestoring}
              onPress={() => checkout.mutate("restore")}
            />
          </Stack>
        )
      }
    </QueryState>
  );
}
