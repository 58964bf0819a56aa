import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ThemedNavigationContainer } from "../../navigation/ThemedNavigationContainer";
import { JoinScreen } from "./JoinScreen";
import { SetupScreen } from "./SetupScreen";

const Stack = createNativeStackNavigator<{ Setup: undefined; Join: undefined }>();

/** The screens of a signed-in user who has no household. */
export function OnboardingNavigator({ onHouseholdCreated }: { onHouseholdCreated: () => void }) {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Setup">{() => <SetupScreen onCreated={onHouseholdCreated} />}</Stack.Screen>
        <Stack.Screen name="Join">{() => <JoinScreen />}</Stack.Screen>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
