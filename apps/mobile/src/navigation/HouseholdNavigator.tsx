import type { InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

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

        {/* Sources */}

        {/* Household */}
      </Stack.Navigator>
      <HouseholdEffects />
    </ThemedNavigationContainer>
  );
}
