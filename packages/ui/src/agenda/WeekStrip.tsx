import { memo, useEffect, useRef, type ComponentRef } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { View } from "react-native-css/components";
import { useReducedMotion } from "react-native-reanimated";

import { Touchable } from "../controls/Touchable";
import { Dot } from "../data/Dot";
import { Text } from "../text/Text";
import { spacing } from "../theme/tokens";

export interface WeekStripDay {
  date: string;
  weekdayInitial: string;
  dayNumber: string;
  accessibilityLabel: string;
  childColours: readonly string[];
  isToday: boolean;
}

export interface WeekStripProps {
  weeks: readonly (readonly WeekStripDay[])[];
  selectedDate: string;
  /** Called for a pressed day, and for the first day of a week that was swiped to. */
  onSelectDate: (date: string) => void;
}

const MAX_DOT_COUNT = 5;

export function WeekStrip({ weeks, selectedDate, onSelectDate }: WeekStripProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const weekIndex = weeks.findIndex((week) => week.some(({ date }) => date === selectedDate));
  // A narrow phone gives up the page's padding to keep each day a full touch target.
  const paddingHorizontal = Math.min(spacing.lg, (width - 7 * spacing.target) / 2);

  useEffect(() => {
    if (weekIndex >= 0) scrollView.current?.scrollTo({ x: weekIndex * width, animated: !isMotionReduced });
  }, [weekIndex, width, isMotionReduced]);

  function selectWeek(index: number) {
    const firstDay = weeks[index]?.[0];
    if (firstDay && index !== weekIndex) onSelectDate(firstDay.date);
  }

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) => selectWeek(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {weeks.map((week, index) => (
          <View key={index} aria-hidden={index !== weekIndex} className="flex-row" style={{ width, paddingHorizontal }}>
            {week.map(({ childColours, ...day }) => (
              <DayButton
                key={day.date}
                {...day}
                joinedColours={childColours.slice(0, MAX_DOT_COUNT).join()}
                isSelected={day.date === selectedDate}
                onSelectDate={onSelectDate}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface DayButtonProps extends Omit<WeekStripDay, "childColours"> {
  /** Comma-separated, so that `memo` compares it by value. */
  joinedColours: string;
  isSelected: boolean;
  onSelectDate: (date: string) => void;
}

const DayButton = memo(function DayButton({ isSelected, isToday, joinedColours, ...props }: DayButtonProps) {
  const circleClass = isSelected ? "bg-primary" : isToday ? "bg-primaryTint" : "";
  return (
    <Touchable
      label={props.accessibilityLabel}
      isSelected={isSelected}
      onPress={() => props.onSelectDate(props.date)}
      className="flex-1 items-center gap-[3px] pb-xs"
    >
      <Text variant="caption" tone="muted">
        {props.weekdayInitial}
      </Text>
      <View className={`size-[34px] items-center justify-center rounded-pill ${circleClass}`}>
        <Text variant="numeral" tone={isSelected ? "onPrimary" : isToday ? "primary" : "default"}>
          {props.dayNumber}
        </Text>
      </View>
      <View className="h-[5px] flex-row gap-[2px]">
        {joinedColours
          ? joinedColours.split(",").map((colour, index) => <Dot key={index} size="sm" childColour={colour} />)
          : null}
      </View>
    </Touchable>
  );
});
