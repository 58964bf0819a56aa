import { Button, IconTile, List, ListRow, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { getOwnerName } from "../household/wording";
import { describeSubscription } from "./describeSubscription";

export function SubscriptionSection() {
  const navigation = useNavigation();
  const { household, isOwner, isReadOnly } = useHousehold();
  const { title, detail } = describeSubscription(household, useToday());
  const needsAttention = isReadOnly || household.subscriptionState === "grace";
  return (
    <Section
      title="Subscription"
      footnote={isOwner ? undefined : `${getOwnerName(household)} manages the subscription.`}
    >
      <List>
        <ListRow
          leading={<IconTile name="subscription" tone={needsAttention ? "danger" : "muted"} />}
          title={title}
          subtitle={detail}
        />
        {isOwner && (
          <Button label="Manage subscription" variant="text" onPress={() => navigation.navigate("Paywall")} />
        )}
      </List>
    </Section>
  );
}
