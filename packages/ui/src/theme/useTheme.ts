import { useColorScheme } from "react-native";

import { childColours, palettes, type ColourScheme, type Palette } from "./tokens";

export interface Theme {
  scheme: ColourScheme;
  palette: Palette;
  /** Maps a child's stored colour to its values in the current scheme. */
  getChildColour: (storedColour: string) => { solid: string; tint: string };
}

function createTheme(scheme: ColourScheme): Theme {
  const palette = palettes[scheme];
  return {
    scheme,
    palette,
    getChildColour: (storedColour) =>
      // A colour outside the set has no checked contrast, so it is drawn as neutral.
      childColours.find(({ light }) => light.solid === storedColour.toLowerCase())?.[scheme] ?? {
        solid: palette.textMuted,
        tint: palette.border,
      },
  };
}

const themes = { light: createTheme("light"), dark: createTheme("dark") };

/** Token values for props that take a colour instead of a class. */
export function useTheme(): Theme {
  return useColorScheme() === "dark" ? themes.dark : themes.light;
}
