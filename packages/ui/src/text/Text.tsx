import type { ReactNode } from "react";
import { Text as StyledText } from "react-native-css/components";

import { fontFamilies, typography } from "../theme/tokens";
import { useToneColour, type ToneProps } from "../theme/tone";

export type TextVariant = keyof typeof typography;

const variantClasses: Record<TextVariant, string> = {
  largeTitle: "type-largeTitle",
  title: "type-title",
  headline: "type-headline",
  body: "type-body",
  bodyStrong: "type-bodyStrong",
  secondary: "type-secondary",
  secondaryStrong: "type-secondaryStrong",
  caption: "type-caption",
  numeral: "type-numeral",
};

const alignClasses = { start: "", center: "text-center", end: "text-right" };

export interface TextProps extends ToneProps {
  children: ReactNode;
  variant?: TextVariant;
  align?: keyof typeof alignClasses;
  numberOfLines?: number;
  /** Shrinks the text instead of truncating it at `numberOfLines`. */
  shrinksToFit?: boolean;
  isStruck?: boolean;
  isSelectable?: boolean;
  /** Defaults to true for the two title variants. */
  isHeading?: boolean;
  /** Announces the text to a screen reader when it appears. */
  isAlert?: boolean;
  /** For text whose meaning depends on how it is drawn. */
  accessibilityLabel?: string;
}

export function Text({ variant = "body", align = "start", ...props }: TextProps) {
  const color = useToneColour(props);
  const isHeading = props.isHeading ?? (variant === "largeTitle" || variant === "title");
  return (
    <StyledText
      className={`max-w-full shrink ${variantClasses[variant]} ${alignClasses[align]} ${props.isStruck ? "line-through" : ""}`}
      // react-native-css drops `line-height` on a phone. Alegreya's default figures are old-style.
      style={{ color, lineHeight: typography[variant].lineHeight, fontVariant: ["lining-nums"] }}
      role={props.isAlert ? "alert" : isHeading ? "heading" : undefined}
      aria-live={props.isAlert ? "polite" : undefined}
      aria-label={props.accessibilityLabel}
      numberOfLines={props.numberOfLines}
      adjustsFontSizeToFit={props.shrinksToFit}
      selectable={props.isSelectable}
      maxFontSizeMultiplier={typography[variant].maxScale}
    >
      {props.children}
    </StyledText>
  );
}

export interface SpanProps extends ToneProps {
  children: ReactNode;
  isStrong?: boolean;
}

/** A run inside `Text`. It inherits whatever it does not set. */
export function Span({ children, isStrong, tone, childColour }: SpanProps) {
  const color = useToneColour({ tone, childColour });
  return (
    <StyledText style={{ ...((tone || childColour) && { color }), ...(isStrong && { fontFamily: fontFamilies.bold }) }}>
      {children}
    </StyledText>
  );
}
