import type { InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ItemDetailScreen } from "../features/plan/ItemDetailScreen";
import { ItemEditorScreen } from "../features/plan/ItemEditorScreen";
import { PaymentsScreen } from "../features/plan/PaymentsScreen";
import { ReviewQueueScreen } from "../features/review/ReviewQueueScreen";
import { HouseholdEffects } from "./HouseholdEffects";
import { Tabs } from "./Tabs";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";
import type { StackParams } from "./types";

const Stack = createNativeStackNavigator<StackParams>();

export function HouseholdNavigator({ initialState }: { initialState?: InitialState }) {
  return (
    <ThemedNavigationContainer initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />

        {/* Plan */}
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} options={{ animation: "slide_from_bottom" }} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />

        {/* Sources */}

        {/* Household */}
      </Stack.Navigator>
      <HouseholdEffects />
    </ThemedNavigationContainer>
  );
}
