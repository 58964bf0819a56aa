import "@bookbag/ui/global.css";

import { ToastHost, useAppFonts, useTheme } from "@bookbag/ui";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorBoundary } from "./errors/AppErrorBoundary";
import { PendingInviteProvider } from "./features/onboarding/pendingInvite";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./services";
import { ServicesContext } from "./services/context";

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const { palette } = useTheme();
  if (!areFontsReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <AppErrorBoundary>
            <PendingInviteProvider>
              <RootNavigator />
            </PendingInviteProvider>
          </AppErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
