import { useFormContext } from "react-hook-form";

import { FormTextField } from "../../forms/FormTextField";
import type { SchoolValues } from "./schemas";

/** `prefix` is the school's path in the enclosing form. */
export function SchoolFields({ prefix = "" }: { prefix?: "" | `schools.${number}.` }) {
  const { control } = useFormContext<SchoolValues & { schools: SchoolValues[] }>();
  return (
    <>
      <FormTextField control={control} name={`${prefix}name`} label="School name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name={`${prefix}calendarFeedUrl`}
        label="Calendar link (optional)"
        hint="Look for “Subscribe” or “iCal” on the school’s website."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
