import { Banner, IconButton, IconTile, LargeTitleHeader, List, ListRow, Screen } from "@bookbag/ui";

import type { TabScreenProps } from "../../navigation/types";
import { StatusNotices } from "../../sync";
import { SubscriptionSection } from "../billing/SubscriptionSection";
import { ChildrenSection, SchoolsSection } from "./FamilySections";
import { MembersSection } from "./MembersSection";
import { useHouseholdQuery } from "./queries";
import { useHousehold } from "./useHousehold";
import { feedErrorMessages } from "./wording";
import { YearRolloverCard } from "./YearRolloverCard";

export function HouseholdScreen({ navigation }: TabScreenProps<"Household">) {
  const { household } = useHousehold();
  const query = useHouseholdQuery();
  const failingSchools = household.schools.filter(({ feedStatus }) => feedStatus === "error");
  const settingsButton = (
    <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
  );

  return (
    <Screen
      hasTabBar
      header={<LargeTitleHeader title={household.name} actions={settingsButton} />}
      onRefresh={query.refetch}
    >
      <StatusNotices query={query} offlineMessage="Changes here need a connection." />
      {failingSchools.map((school) => (
        <Banner
          key={school.id}
          icon="alert"
          tone="danger"
          title={`${school.name}’s calendar isn’t updating`}
          message={feedErrorMessages[school.feedError ?? "unreachable"]}
          onPress={() => navigation.navigate("SchoolEditor", { schoolId: school.id })}
        />
      ))}
      <YearRolloverCard />
      <List>
        <ListRow
          leading={<IconTile name="mail" />}
          title="Forwarding address"
          subtitle={household.inboundAddress}
          onPress={() => navigation.navigate("ForwardingAddress")}
        />
      </List>
      <MembersSection />
      <ChildrenSection />
      <SchoolsSection />
      <SubscriptionSection />
    </Screen>
  );
}
