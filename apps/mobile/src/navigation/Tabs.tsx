import { TabBar, type IconName } from "@bookbag/ui";
import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";

import { HouseholdScreen } from "../features/household/HouseholdScreen";
import { PlanScreen } from "../features/plan/PlanScreen";
import { AskScreen } from "../features/ask/AskScreen";
import { useDueCount } from "../features/reminders/useDueCount";
import { useReminderPrompt } from "../features/reminders/useReminderPrompt";
import { SourcesScreen } from "../features/sources/SourcesScreen";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

const icons: Record<keyof TabParams, IconName> = {
  Plan: "calendar",
  Sources: "sources",
  Ask: "ask",
  Household: "household",
};

export function Tabs() {
  useReminderPrompt();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <NavigationTabBar {...props} />}>
      <Tab.Screen name="Plan" component={PlanScreen} />

      <Tab.Screen name="Sources" component={SourcesScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />

      <Tab.Screen name="Household" component={HouseholdScreen} />
    </Tab.Navigator>
  );
}

function NavigationTabBar({ state, navigation }: BottomTabBarProps) {
  const dueCount = useDueCount();
  const tabs = state.routes.map((route, index) => ({
    label: route.name,
    icon: icons[route.name as keyof TabParams],
    isSelected: index === state.index,
    badgeCount: route.name === "Plan" ? dueCount : undefined,
    onPress: () => {
      // Lists listen for this event to scroll to the top.
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      navigation.navigate(route.name, route.params);
    },
  }));
  return <TabBar tabs={tabs} />;
}
