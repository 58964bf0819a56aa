import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Checkbox, type CheckboxProps } from "../controls/Checkbox";
import { Touchable } from "../controls/Touchable";
import { IconTile } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";
import { useHasLargeText, useLineWidth } from "../theme/useLineWidth";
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

/** The line width under which a column of times would squeeze the title. */
const MIN_WIDTH_FOR_TIME_COLUMN = 330;

export function AgendaRow({
  checkbox,
  leadingAction,
  trailingAction,
  isStruck,
  startTime,
  endTime,
  ...props
}: AgendaRowProps) {
  const isNarrow = useLineWidth() < MIN_WIDTH_FOR_TIME_COLUMN;
  // With large text the icon and the checkbox share a line above the title.
  const isStacked = useHasLargeText();
  const inlineClass = `flex-row gap-md pl-[14px] ${isNarrow ? "items-start" : "items-center"} ${checkbox ? "" : "pr-[14px]"}`;
  const tone = isStruck ? "muted" : "default";
  // A screen reader cannot swipe, so it gets the same actions in its menu.
  const actions = [leadingAction, trailingAction].filter((action) => action !== undefined);

  const times = startTime && (
    <View className={isNarrow ? "flex-row flex-wrap gap-x-xs" : "items-end"}>
      <Text variant="secondaryStrong" tone={tone}>
        {startTime}
      </Text>
      {endTime ? (
        <Text variant="secondary" tone="muted">
          {isNarrow ? `to ${endTime}` : endTime}
        </Text>
      ) : null}
    </View>
  );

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
          className={`min-h-row flex-1 py-[10px] ${isStacked ? "gap-xs px-[14px]" : inlineClass}`}
        >
          <IconTile name={props.icon} tone="muted" childColour={props.childColour} />
          <View className={isStacked ? "" : "flex-1"}>
            <Text variant="bodyStrong" tone={tone} isStruck={isStruck} numberOfLines={3}>
              {props.title}
            </Text>
            {isNarrow && times}
            <Text variant="secondary" tone="muted">
              {props.details}
            </Text>
          </View>
          {!isNarrow && times}
        </Touchable>
        {checkbox && (
          <View className={`flex-row ${isNarrow ? "h-row" : ""} ${isStacked ? "absolute top-[0px] right-[0px]" : ""}`}>
            <Checkbox {...checkbox} />
          </View>
        )}
      </View>
    </SwipeActions>
  );
}
