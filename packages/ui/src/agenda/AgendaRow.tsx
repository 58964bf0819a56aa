import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Checkbox, type CheckboxProps } from "../controls/Checkbox";
import { Touchable } from "../controls/Touchable";
import { IconTile } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";
import { SwipeActions, type SwipeAction } from "./SwipeActions";

export interface AgendaRowProps {
  icon: IconName;
  childColour?: string;
  title: string;
  /** The second line, as text and `Span`s. */
  details: ReactNode;
  accessibilityLabel: string;
  isStruck?: boolean;
  startTime?: string;
  endTime?: string;
  checkbox?: CheckboxProps;
  leadingAction?: SwipeAction;
  trailingAction?: SwipeAction;
  onPress: () => void;
}

export function AgendaRow({ checkbox, leadingAction, trailingAction, isStruck, ...props }: AgendaRowProps) {
  // A screen reader cannot swipe, so it gets the same actions in its menu.
  const actions = [leadingAction, trailingAction].filter((action) => action !== undefined);
  return (
    <SwipeActions leadingAction={leadingAction} trailingAction={trailingAction}>
      <View className="flex-row bg-surface">
        <Touchable
          label={props.accessibilityLabel}
          onPress={props.onPress}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
          }
          className={`min-h-row flex-1 flex-row items-center gap-md py-[10px] pl-[14px] ${checkbox ? "" : "pr-[14px]"}`}
        >
          <IconTile name={props.icon} tone="muted" childColour={props.childColour} />
          <View className="flex-1">
            <Text variant="bodyStrong" tone={isStruck ? "muted" : "default"} isStruck={isStruck} numberOfLines={3}>
              {props.title}
            </Text>
            <Text variant="secondary" tone="muted">
              {props.details}
            </Text>
          </View>
          {props.startTime ? (
            <View className="items-end">
              <Text variant="secondaryStrong" tone={isStruck ? "muted" : "default"}>
                {props.startTime}
              </Text>
              {props.endTime ? (
                <Text variant="secondary" tone="muted">
                  {props.endTime}
                </Text>
              ) : null}
            </View>
          ) : null}
        </Touchable>
        {checkbox && <Checkbox {...checkbox} />}
      </View>
    </SwipeActions>
  );
}
