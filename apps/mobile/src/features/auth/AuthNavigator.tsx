import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";

import { ThemedNavigationContainer } from "../../navigation/ThemedNavigationContainer";
import { createQueryClient } from "../../sync/queryCache";
import { CodeScreen } from "./CodeScreen";
import { EmailScreen } from "./EmailScreen";
import type { AuthParams } from "./types";
import { WelcomeScreen } from "./WelcomeScreen";

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
