import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { fontFamilies, palettes, radii, spacing, typography, type Palette } from "./src/theme/tokens";

function mapEntries<Input, Output>(
  record: Record<string, Input>,
  mapEntry: (name: string, value: Input) => [string, Output],
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => mapEntry(name, value)));
}

// One rem is 14 on a phone and 16 in a browser, so every length is in px.
const toPixels = (lengths: Record<string, number>) => mapEntries(lengths, (name, length) => [name, `${length}px`]);

const toVariables = (palette: Palette) => mapEntries(palette, (role, colour) => [`--palette-${role}`, colour]);

export default {
  theme: {
    extend: {
      colors: mapEntries(palettes.light, (role) => [role, `var(--palette-${role})`]),
      spacing: toPixels(spacing),
      borderRadius: toPixels(radii),
    },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ":root": toVariables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(palettes.dark) },
      });
      addUtilities(
        mapEntries(typography, (variant, { font, size }) => [
          `.type-${variant}`,
          { fontFamily: fontFamilies[font], fontSize: `${size}px` },
        ]),
      );
    }),
  ],
} satisfies Config;
