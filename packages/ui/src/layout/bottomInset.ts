import { createContext, use } from "react";

import { spacing } from "../theme/tokens";

/** The part of the bottom safe area that the content of the enclosing `Screen` extends under. */
export const BottomInsetContext = createContext(0);

/** The `paddingBottom` that lets a scroll view's last row clear the home indicator. */
export function useScrollPaddingBottom(): number {
  return use(BottomInsetContext) + spacing.xl;
}
