import type { ItemType } from "@bookbag/api";
import { Chip, ChipGroup, Field, SelectField } from "@bookbag/ui";
import { Controller, type UseFormReturn } from "react-hook-form";

import { FormTextField } from "../../../forms/FormTextField";
import { useHousehold } from "../../household/useHousehold";
import { ChildChips } from "../item/ChildChips";
import { getSharedSchoolId } from "../item/getSharedSchoolId";
import { ITEM_TYPE_LABELS } from "../item/itemRules";
import { MAX_LENGTHS, type ItemFormValues } from "./itemForm";
import { ScheduleFields } from "./ScheduleFields";

const ITEM_TYPES: ItemType[] = ["event", "deadline", "todo"];

export function ItemFields({ form, isNew }: { form: UseFormReturn<ItemFormValues>; isNew: boolean }) {
  const { household } = useHousehold();
  const { control } = form;
  const schoolOptions = [
    ...household.schools.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: "No school" },
  ];

  function inferSchool(childIds: string[]) {
    const schoolId = getSharedSchoolId(childIds, household);
    const canInferSchool = !form.formState.defaultValues?.schoolId && !form.getFieldState("schoolId").isDirty;
    if (canInferSchool) form.setValue("schoolId", schoolId);
  }

  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipGroup>
            {ITEM_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                icon={type}
                label={ITEM_TYPE_LABELS[type]}
                isSelected={field.value === type}
                onPress={() => field.onChange(type)}
              />
            ))}
          </ChipGroup>
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Sports day"
        maxLength={MAX_LENGTHS.title}
        autoFocus={isNew}
      />
      <Controller
        control={control}
        name="childIds"
        render={({ field, fieldState }) => (
          <Field label="For" error={fieldState.error?.message}>
            <ChildChips
              childIds={field.value}
              onChange={(childIds) => {
                field.onChange(childIds);
                inferSchool(childIds);
              }}
            />
          </Field>
        )}
      />
      <ScheduleFields control={control} />
      <Controller
        control={control}
        name="schoolId"
        render={({ field }) => (
          <SelectField label="School" options={schoolOptions} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="amount"
        label="Cost"
        icon="money"
        placeholder="Optional"
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="location"
        label="Where"
        icon="location"
        placeholder="Optional"
        maxLength={MAX_LENGTHS.location}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What to bring or wear"
        maxLength={MAX_LENGTHS.notes}
        multiline
      />
    </>
  );
}
