import { Banner, Button, OptionList, Skeleton, Stack, Text } from "@bookbag/ui";
import { useState } from "react";

import { ErrorNotice } from "../../errors/ErrorNotice";
import type { BillingOffer, BillingPlan } from "../../services/billing";
import { QueryState } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { planLabels } from "./describeSubscription";
import { usePurchase } from "./usePurchase";

const periods: Record<BillingPlan, string> = { monthly: "a month", yearly: "a year" };

/** The store's offers, with Subscribe and Restore purchases. */
export function Checkout() {
  const { subscriptionState, subscriptionPlan } = useHousehold().household;
  const { statusQuery, checkout } = usePurchase();
  const currentPlan = subscriptionState === "active" ? subscriptionPlan : null;
  const [plan, setPlan] = useState<BillingPlan>(subscriptionPlan ?? "yearly");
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
