import "@bookbag/ui/global.css";

import { ToastHost, useAppFonts } from "@bookbag/ui";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorBoundary } from "./errors/AppErrorBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./services";
import { ServicesContext } from "./services/context";

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <AppErrorBoundary>
            <RootNavigator />
          </AppErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
