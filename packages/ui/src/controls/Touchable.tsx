import type { ReactNode } from "react";
import type { PressableProps } from "react-native";
import { Pressable } from "react-native-css/components";

export interface TouchableProps extends Pick<PressableProps, "accessibilityActions" | "onAccessibilityAction"> {
  children: ReactNode;
  label: string;
  hint?: string;
  role?: "button" | "checkbox" | "radio" | "tab";
  isSelected?: boolean;
  isChecked?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
  onPress: () => void;
}

/** The base of every control in this package: a role, a label, a pressed state and a 44 pt target. */
export function Touchable({ role = "button", className = "", isDisabled, isBusy, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={props.label}
      aria-selected={props.isSelected}
      aria-checked={props.isChecked}
      aria-expanded={props.isExpanded}
      aria-busy={isBusy}
      accessibilityHint={props.hint}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`touch-target active:opacity-60 ${isDisabled ? "opacity-45" : ""} ${className}`}
    >
      {props.children}
    </Pressable>
  );
}
