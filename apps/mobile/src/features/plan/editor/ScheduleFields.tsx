import { FieldRow } from "@bookbag/ui";
import { useWatch, type Control } from "react-hook-form";

import { useToday } from "../../../sync";
import { DateField } from "./DateField";
import type { ItemFormValues } from "./itemForm";

const SUGGESTED_TIME = "09:00";

export function ScheduleFields({ control }: { control: Control<ItemFormValues> }) {
  const today = useToday();
  const [type, firstDay, startTime] = useWatch({ control, name: ["type", "firstDay", "startTime"] });

  if (type !== "event") {
    return (
      <FieldRow>
        <DateField
          control={control}
          name="firstDay"
          label="Due"
          emptyText={type === "todo" ? "No date" : undefined}
          suggestedValue={today}
        />
        {firstDay && (
          <DateField
            control={control}
            name="startTime"
            label="By"
            emptyText="Any time"
            suggestedValue={SUGGESTED_TIME}
          />
        )}
      </FieldRow>
    );
  }
  return (
    <>
      <FieldRow>
        <DateField control={control} name="firstDay" label="Date" suggestedValue={today} />
        <DateField
          control={control}
          name="lastDay"
          label="Last day"
          emptyText="Same day"
          suggestedValue={firstDay ?? today}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="startTime"
          label="Starts"
          emptyText="All day"
          suggestedValue={SUGGESTED_TIME}
        />
        {startTime && (
          <DateField control={control} name="endTime" label="Ends" emptyText="Not set" suggestedValue={startTime} />
        )}
      </FieldRow>
    </>
  );
}
