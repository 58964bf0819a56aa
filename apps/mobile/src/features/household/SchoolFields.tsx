import { useFormContext } from "react-hook-form";

import type { FocusProps } from "../../forms/focus";
import { FormTextField } from "../../forms/FormTextField";
import type { SchoolValues } from "./schemas";

interface SchoolFieldsProps {
  /** The school's path in the enclosing form. */
  prefix?: "" | `schools.${number}.`;
  nameFocusProps?: FocusProps;
}

export function SchoolFields({ prefix = "", nameFocusProps }: SchoolFieldsProps) {
  const { control } = useFormContext<SchoolValues & { schools: SchoolValues[] }>();
  return (
    <>
      <FormTextField
        {...nameFocusProps}
        control={control}
        name={`${prefix}name`}
        label="School name"
        placeholder="As it appears on letters"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name={`${prefix}calendarFeedUrl`}
        label="Calendar link (optional)"
        hint="Look for “Subscribe” or “iCal” on the school’s website."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
