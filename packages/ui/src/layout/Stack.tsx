import type { ReactNode } from "react";
import { View } from "react-native-css/components";

export const gapClasses = {
  none: "",
  xs: "gap-xs",
  sm: "gap-sm",
  md: "gap-md",
  lg: "gap-lg",
  xl: "gap-xl",
  xxl: "gap-xxl",
};
export type Gap = keyof typeof gapClasses;

const paddingClasses = { none: "", xs: "px-xs", lg: "px-lg" };
const paddingTopClasses = { none: "", xs: "pt-xs", md: "pt-md" };
const alignClasses = { start: "items-start", center: "items-center", end: "items-end", stretch: "items-stretch" };
const justifyClasses = { start: "", center: "justify-center", end: "justify-end", between: "justify-between" };

export interface StackProps {
  children?: ReactNode;
  gap?: Gap;
  paddingX?: keyof typeof paddingClasses;
  paddingTop?: keyof typeof paddingTopClasses;
  align?: keyof typeof alignClasses;
  justify?: keyof typeof justifyClasses;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
  /** Takes the free space too, but never less than its content needs, so that the parent scrolls. */
  canGrow?: boolean;
}

function getLayoutClass({
  gap = "md",
  paddingX = "none",
  paddingTop = "none",
  align = "stretch",
  justify = "start",
  isFlexible,
  canGrow,
}: StackProps) {
  return `${gapClasses[gap]} ${paddingClasses[paddingX]} ${paddingTopClasses[paddingTop]} ${alignClasses[align]} ${justifyClasses[justify]} ${isFlexible ? "flex-1" : ""} ${canGrow ? "grow" : ""}`;
}

/** Lays its children out in a column. */
export function Stack(props: StackProps) {
  return <View className={getLayoutClass(props)}>{props.children}</View>;
}

/** Lays its children out in a row. */
export function Inline({ gap = "sm", align = "center", canWrap, ...props }: StackProps & { canWrap?: boolean }) {
  return (
    <View className={`flex-row ${canWrap ? "flex-wrap" : ""} ${getLayoutClass({ gap, align, ...props })}`}>
      {props.children}
    </View>
  );
}
