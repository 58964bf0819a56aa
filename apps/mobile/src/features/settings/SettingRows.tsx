import { Button, DetailRow, OptionList, Sheet, type IconName, type Option } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { showError } from "../../errors/showError";
import { FormTextField } from "../../forms/FormTextField";
import { useHouseholdMutation } from "../household/useHouseholdMutation";

interface SettingProps<Value> {
  icon: IconName;
  label: string;
  value: Value;
  isEditable: boolean;
  save: (value: Value) => Promise<unknown>;
}

type TextSettingProps = SettingProps<string> & { schema: z.ZodString };

/** A row whose text is edited in a sheet. */
export function TextSetting(props: TextSettingProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={props.icon}
        label={props.label}
        value={props.value}
        hasChevron={props.isEditable}
        onPress={props.isEditable ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <TextSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TextSheet({ label, value, schema, save, onClose }: TextSettingProps & { onClose: () => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: value },
  });
  const { mutate, isPending, error } = useHouseholdMutation(save);
  const submit = () => void handleSubmit(({ text }) => mutate(text, { onSuccess: onClose }))();
  return (
    <Sheet
      isOpen
      title={label}
      onClose={onClose}
      footer={<Button label="Save" isLoading={isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        isLabelHidden
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}

/** A row whose value is chosen from `options` in a sheet. */
export function ChoiceSetting<Value extends string>({
  icon,
  label,
  value,
  isEditable,
  save,
  options,
}: SettingProps<Value> & { options: Option<Value>[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending, variables } = useHouseholdMutation(save, showError);
  const shownValue = isPending ? variables : value;

  function selectValue(chosenValue: Value): void {
    setIsOpen(false);
    if (chosenValue !== value) mutate(chosenValue);
  }

  return (
    <>
      <DetailRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === shownValue)?.label ?? ""}
        hasChevron={isEditable}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionList options={options} selectedValue={shownValue} onSelect={selectValue} />
      </Sheet>
    </>
  );
}
