import { View } from "react-native-css/components";

import { Dot } from "../data/Dot";
import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";
import { Touchable } from "./Touchable";

const variants = {
  surface: { className: "bg-surface", tone: "default" },
  inset: { className: "bg-background", tone: "default" },
  tint: { className: "bg-primaryTint", tone: "primary" },
} as const;

const selectedVariant = { className: "bg-text", tone: "inverse" } as const;

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** `surface` on the page, `inset` inside a card, `tint` for a link. */
  variant?: keyof typeof variants;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  childColour?: string;
  /** For a `ChipGrid`, whose columns set the width. */
  isStretched?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  variant = "surface",
  role = "button",
  isSelected,
  icon,
  childColour,
  ...props
}: ChipProps) {
  const { className, tone } = isSelected ? selectedVariant : variants[variant];
  return (
    <Touchable
      role={role}
      label={props.accessibilityLabel ?? label}
      isSelected={role === "button" ? isSelected : undefined}
      isChecked={role === "button" ? undefined : Boolean(isSelected)}
      isDisabled={props.isDisabled}
      onPress={props.onPress}
      className="max-w-full justify-center py-xs"
    >
      <View
        className={`min-h-[36px] flex-row items-center justify-center gap-[6px] rounded-card py-xs ${props.isStretched ? "px-xs" : "px-[14px]"} ${className}`}
      >
        {childColour ? <Dot tone={tone} childColour={isSelected ? undefined : childColour} /> : null}
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="secondaryStrong" tone={tone} align={props.isStretched ? "center" : "start"} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
