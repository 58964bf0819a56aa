import { useTheme } from "@bookbag/ui";
import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import type { ReactNode } from "react";

interface Props {
  children: ReactNode;
  initialState?: InitialState;
}

export function ThemedNavigationContainer({ children, initialState }: Props) {
  const { scheme, palette } = useTheme();
  const colors = { ...DefaultTheme.colors, background: palette.background };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: scheme === "dark", colors }} initialState={initialState}>
      {children}
    </NavigationContainer>
  );
}
