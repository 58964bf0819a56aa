import { useRef, type ReactNode } from "react";
import { View } from "react-native-css/components";
import Swipeable, { SwipeDirection, type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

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
      renderLeftActions={leadingAction && (() => <ActionPanel action={leadingAction} />)}
      renderRightActions={trailingAction && (() => <ActionPanel action={trailingAction} isDestructive />)}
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

function ActionPanel({ action, isDestructive }: { action: SwipeAction; isDestructive?: boolean }) {
  const tone = isDestructive ? "onDanger" : "onPrimary";
  return (
    <View
      aria-hidden
      className={`w-[112px] items-center justify-center gap-[2px] ${isDestructive ? "bg-danger" : "bg-primary"}`}
    >
      <Icon name={action.icon} tone={tone} />
      <Text variant="caption" tone={tone}>
        {action.label}
      </Text>
    </View>
  );
}
