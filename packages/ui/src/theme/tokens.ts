/** The design tokens. `tailwind.config.mts` derives the stylesheet from this file. */

export type ColourScheme = "light" | "dark";

const light = {
  background: "#f5ead8",
  surface: "#fdf9f3",
  text: "#201e1d",
  textMuted: "#645c50",
  border: "#e6dccb",
  /** The edge of an input, which has to show on a card too. */
  outline: "#c4b69e",
  primary: "#8c491a",
  onPrimary: "#ffffff",
  primaryTint: "#ffe1d0",
  danger: "#a5341f",
  onDanger: "#ffffff",
  dangerTint: "#fbdcd5",
  highlight: "#fbe3a1",
  scrim: "#201e1d80",
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;

const dark: Palette = {
  background: "#1c1915",
  surface: "#2a2620",
  text: "#f7efe4",
  textMuted: "#c0b6a5",
  border: "#403a31",
  outline: "#6b6253",
  primary: "#f6a06b",
  onPrimary: "#2b1608",
  primaryTint: "#46301f",
  danger: "#f08a73",
  onDanger: "#2b1608",
  dangerTint: "#45241d",
  highlight: "#5a4614",
  scrim: "#000000a6",
};

export const palettes: Record<ColourScheme, Palette> = { light, dark };

/** The colours that a child can have. The server stores `light.solid`. */
export const childColours = [
  { name: "Teal", light: { solid: "#1f6f6b", tint: "#d9edea" }, dark: { solid: "#7fd0c6", tint: "#1f3c39" } },
  { name: "Plum", light: { solid: "#7b3f7a", tint: "#f1e0f0" }, dark: { solid: "#dfa9db", tint: "#432a43" } },
  { name: "Blue", light: { solid: "#2f5d9e", tint: "#dee8f7" }, dark: { solid: "#9dbdf0", tint: "#24344d" } },
  { name: "Olive", light: { solid: "#56633f", tint: "#e5ebd6" }, dark: { solid: "#b9c99c", tint: "#333b25" } },
  { name: "Ochre", light: { solid: "#80560f", tint: "#f7e7c4" }, dark: { solid: "#e5be72", tint: "#45361a" } },
  { name: "Rose", light: { solid: "#a33d5e", tint: "#fae0e7" }, dark: { solid: "#f2a3bb", tint: "#4a2733" } },
] as const;

/** Each weight is its own family, because Android does not select a weight within a loaded family. */
export const fontFamilies = {
  serif: "Alegreya_800ExtraBold",
  regular: "NunitoSans_400Regular",
  bold: "NunitoSans_700Bold",
} as const;

/** `maxScale` limits the system's text size where text starts large or sits in a fixed column. */
export const typography = {
  largeTitle: { font: "serif", size: 32, lineHeight: 38, maxScale: 1.25 },
  title: { font: "serif", size: 22, lineHeight: 27, maxScale: 1.5 },
  headline: { font: "bold", size: 17, lineHeight: 23, maxScale: 1.5 },
  body: { font: "regular", size: 15, lineHeight: 21, maxScale: 2 },
  bodyStrong: { font: "bold", size: 15, lineHeight: 21, maxScale: 2 },
  secondary: { font: "regular", size: 13, lineHeight: 18, maxScale: 2 },
  secondaryStrong: { font: "bold", size: 13, lineHeight: 18, maxScale: 2 },
  caption: { font: "bold", size: 11, lineHeight: 15, maxScale: 1.2 },
  numeral: { font: "bold", size: 16, lineHeight: 22, maxScale: 1.25 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, target: 44, row: 60 } as const;

export const radii = { tile: 12, field: 14, card: 20, sheet: 28, pill: 999 } as const;
