import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { gapClasses, type Gap } from "../layout/Stack";

export interface CardProps {
  children: ReactNode;
  gap?: Gap;
  /** A text button's touch target already leaves space under its label. */
  endsWithTextButton?: boolean;
}

/** A padded surface for free content. */
export function Card({ children, gap = "md", endsWithTextButton }: CardProps) {
  const paddingClass = endsWithTextButton ? "px-lg pt-lg pb-xs" : "p-lg";
  return <View className={`rounded-card bg-surface ${paddingClass} ${gapClasses[gap]}`}>{children}</View>;
}
