import { Button, Sheet, Stack, useTheme } from "@bookbag/ui";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "../datePicker";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
/** A day on which no zone changes its clocks, so that every time of day exists. */
const REFERENCE_DATE = new Date(2000, 0, 15);
const MONDAY = 1;

const parseValue = ({ mode, initialValue }: DatePickerProps) => parse(initialValue, PATTERNS[mode], REFERENCE_DATE);

function AndroidDatePicker(props: DatePickerProps) {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => props.onConfirm(format(date, PATTERNS[mode])),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { palette, scheme } = useTheme();
  const [date, setDate] = useState(() => parseValue(props));
  return (
    <Sheet
      isOpen
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label="Done" onPress={() => props.onConfirm(format(date, PATTERNS[props.mode]))} />}
    >
      <Stack align="center">
        <DateTimePicker
          mode={props.mode}
          display={props.mode === "date" ? "inline" : "spinner"}
          locale="en-GB"
          value={date}
          accentColor={palette.primary}
          themeVariant={scheme}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </Stack>
    </Sheet>
  );
}

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
