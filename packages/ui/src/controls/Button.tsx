import { Children, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Spinner } from "../states/Spinner";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tone";
import { useHasLargeText } from "../theme/useLineWidth";
import { Touchable } from "./Touchable";

const variants = {
  primary: { className: "bg-primary px-md", tone: "onPrimary" },
  secondary: { className: "border border-border bg-surface px-md", tone: "default" },
  inverse: { className: "bg-text px-md", tone: "inverse" },
  danger: { className: "bg-danger px-md", tone: "onDanger" },
  text: { className: "", tone: "primary" },
  dangerText: { className: "", tone: "danger" },
} as const satisfies Record<string, { className: string; tone: Tone }>;

const sizeClasses = { md: "", lg: "min-h-[52px]" };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `lg` for a screen's main action, `md` inside a card. */
  size?: keyof typeof sizeClasses;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a label that needs its context, such as one of several "Edit" buttons. */
  accessibilityLabel?: string;
}

export function Button({ label, variant = "primary", size = "lg", icon, isLoading, ...props }: ButtonProps) {
  const hasLargeText = useHasLargeText();
  const { className, tone } = variants[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={props.onPress}
      isDisabled={props.isDisabled}
      isBusy={isLoading}
      className={`flex-row items-center justify-center gap-sm rounded-sheet py-sm ${className} ${sizeClasses[size]}`}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && !hasLargeText && <Icon name={icon} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-sm">
      {Children.map(
        children,
        (button) =>
          button && (
            <View className="max-w-full grow">
              <View className="min-w-[80px]">{button}</View>
            </View>
          ),
      )}
    </View>
  );
}
