import { useRef, type ReactNode } from "react";
import { View } from "react-native-css/components";
import Swipeable, { SwipeDirection, type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";

export interface SwipeAction {
  label: string;
  icon: IconName;
  onTrigger: () => void;
}

export interface SwipeActionsProps {
  children: ReactNode;
  /** Runs after a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Runs after a swipe to the left, and is drawn as destructive. */
  trailingAction?: SwipeAction;
}

const TRIGGER_DISTANCE = 88;

export function SwipeActions({ children, leadingAction, trailingAction }: SwipeActionsProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={Boolean(leadingAction ?? trailingAction)}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && ((progress) => <ActionPanel action={leadingAction} progress={progress} />)}
      renderRightActions={
        trailingAction && ((progress) => <ActionPanel action={trailingAction} progress={progress} isDestructive />)
      }
      onSwipeableWillOpen={(direction) => {
        if (direction === SwipeDirection.RIGHT) {
          swipeable.current?.close();
          leadingAction?.onTrigger();
        } else {
          // The list recycles this row for another item, which must not slide into position.
          swipeable.current?.reset();
          trailingAction?.onTrigger();
        }
      }}
    >
      {children}
    </Swipeable>
  );
}

interface ActionPanelProps {
  action: SwipeAction;
  /** 0 while the row is at rest. */
  progress: SharedValue<number>;
  isDestructive?: boolean;
}

function ActionPanel({ action, progress, isDestructive }: ActionPanelProps) {
  // At rest the panel would show through the antialiased edge of a rounded corner.
  const style = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  const tone = isDestructive ? "onDanger" : "onPrimary";
  return (
    <Animated.View style={style}>
      <View
        aria-hidden
        className={`flex-1 w-[112px] items-center justify-center gap-[2px] ${isDestructive ? "bg-danger" : "bg-primary"}`}
      >
        <Icon name={action.icon} tone={tone} />
        <Text variant="caption" tone={tone}>
          {action.label}
        </Text>
      </View>
    </Animated.View>
  );
}
