import { useWindowDimensions } from "react-native";

/** Under this line width, an icon beside the text would break long words. */
const MIN_WIDTH_FOR_ICONS = 250;

/** The window's width divided by the system's font scale, which decides how much text fits on a line. */
export function useLineWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when rows should drop their decorative icons and give the text the full width. */
export function useHasLargeText(): boolean {
  return useLineWidth() < MIN_WIDTH_FOR_ICONS;
}
