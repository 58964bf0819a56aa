import { useState, type ComponentProps, type ComponentType } from "react";
import { TextInput } from "react-native";
import { styled } from "react-native-css";
import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { useTheme } from "../theme/useTheme";
import { Field, type FieldProps } from "./Field";

type InputProps = ComponentProps<typeof TextInput>;

// The TextInput of react-native-css throws on a phone when a class sets `text-align`.
// The cast keeps `styled` from expanding every prop path, which exceeds the compiler's limit.
const StyledTextInput: ComponentType<InputProps> = styled(TextInput as ComponentType<{ style?: unknown }>, {
  className: "style",
});

const variantClasses = {
  box: { frame: "rounded-field", input: "type-body min-h-[48px]" },
  pill: { frame: "rounded-[22px]", input: "type-body min-h-[42px] max-h-[120px]" },
  code: { frame: "rounded-field", input: "type-title min-h-row text-center tracking-[8px]" },
};

export interface TextFieldProps extends FieldProps, Omit<InputProps, "style" | "className"> {
  /** `pill` for search and chat, `code` for a one-time code. */
  variant?: keyof typeof variantClasses;
  icon?: IconName;
}

export function TextField({ label, isLabelHidden, hint, error, variant = "box", icon, ...inputProps }: TextFieldProps) {
  const { palette, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { frame, input } = variantClasses[variant];
  // The primary colour is too close to the danger colour to mark focus.
  const borderClass = error ? "border-danger" : isFocused ? "border-text" : "border-outline";
  const isTextArea = inputProps.multiline && variant === "box";
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className={`flex-row items-center gap-sm border bg-surface px-[14px] ${frame} ${borderClass}`}>
        {icon && <Icon name={icon} tone="muted" />}
        <StyledTextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          textAlignVertical={isTextArea ? "top" : "center"}
          style={{ fontVariant: ["lining-nums"] }}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          className={`min-w-[0px] flex-1 px-[0px] py-[10px] text-text outline-0 ${isTextArea ? "type-body max-h-[280px] min-h-[120px]" : input}`}
        />
      </View>
    </Field>
  );
}
