import { ColourField, FieldRow, SelectField, type Option } from "@bookbag/ui";
import { useController, useFormContext } from "react-hook-form";

import type { FocusProps } from "../../forms/focus";
import { FormTextField } from "../../forms/FormTextField";
import type { ChildValues } from "./schemas";
import { YearGroupField } from "./YearGroupField";

interface ChildFieldsProps {
  /** The child's path in the enclosing form. */
  prefix?: "" | `children.${number}.`;
  schoolOptions: Option<string>[];
  nameFocusProps?: FocusProps;
}

export function ChildFields({ prefix = "", schoolOptions, nameFocusProps }: ChildFieldsProps) {
  const { control } = useFormContext<ChildValues & { children: ChildValues[] }>();
  const { field: yearGroup } = useController({ control, name: `${prefix}yearGroup` });
  const { field: colour } = useController({ control, name: `${prefix}colour` });
  const { field: school } = useController({ control, name: `${prefix}schoolId` });

  return (
    <>
      <FormTextField
        {...nameFocusProps}
        control={control}
        name={`${prefix}firstName`}
        label="First name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <YearGroupField value={yearGroup.value} onChange={yearGroup.onChange} />

        <FormTextField
          control={control}
          name={`${prefix}className`}
          label="Class"
          placeholder="Optional"
          autoCapitalize="words"
          maxLength={30}
        />
      </FieldRow>
      {schoolOptions.length > 1 && (
        <SelectField label="School" options={schoolOptions} value={school.value} onChange={school.onChange} />
      )}
      <ColourField label="Colour" value={colour.value} onChange={colour.onChange} />
    </>
  );
}
