import { Children, Fragment, isValidElement, type ReactNode } from "react";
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

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A surface for rows, with a divider between each two. */
export function List({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
