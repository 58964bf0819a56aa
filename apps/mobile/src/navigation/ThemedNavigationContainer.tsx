import { useTheme } from "@bookbag/ui";
import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useServices } from "../services/context";

interface Props {
  children: ReactNode;
  initialState?: InitialState;
}

export function ThemedNavigationContainer({ children, initialState }: Props) {
  const { hideSplashScreen } = useServices();
  const { scheme, palette } = useTheme();
  const colors = { ...DefaultTheme.colors, background: palette.background };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: scheme === "dark", colors }}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      {children}
    </NavigationContainer>
  );
}
