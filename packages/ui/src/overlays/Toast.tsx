import { AccessibilityInfo, Keyboard } from "react-native";
import { Text as StyledText, View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../data/Icon";
import { Text } from "../text/Text";
import { spacing } from "../theme/tokens";

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Such as Undo or Retry. Pressing it hides the toast. */
  action?: { label: string; onPress: () => void };
}

/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 80;

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.action || options.isError ? 6000 : 3000;
  // The library lifts a toast over the keyboard on iOS only, and there it would cover the screen's footer.
  const position = Keyboard.isVisible() ? "top" : "bottom";
  Toast.show({ type: "message", props: options, visibilityTime, position });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastLayout({ message, isError, action }: ToastOptions) {
  return (
    <View className="mx-lg min-h-[52px] flex-row items-center gap-md self-stretch rounded-card bg-text px-lg">
      {isError && <Icon name="alert" tone="inverse" />}
      <View className="flex-1 py-md">
        <Text tone="inverse" numberOfLines={4}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          className="items-center justify-center"
        >
          <StyledText className="type-bodyStrong text-primaryTint" maxFontSizeMultiplier={2}>
            {action.label}
          </StyledText>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  // The library mounts its default layout, an unlabelled button, until the first toast is shown.
  success: () => null,
  // A hidden toast stays mounted off screen, where a screen reader could still reach its action.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => (
    <View aria-hidden={!isVisible} className="self-stretch">
      <ToastLayout {...props} />
    </View>
  ),
};

/** Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + spacing.sm} bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}
