import { BackHeader, Button, Screen } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { FormProvider, type FieldValues, type UseFormReturn } from "react-hook-form";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { ActionDialog } from "../../forms/ActionDialog";
import { useDiscardGuard } from "../../forms/useDiscardGuard";
import { StatusNotices } from "../../sync";
import { useHousehold } from "./useHousehold";
import { useHouseholdMutation } from "./useHouseholdMutation";

interface Removal {
  name: string;
  consequence: string;
  remove: () => Promise<void>;
}

interface EditorScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (output: Output) => Promise<unknown>;
  /** Offers a Remove button. */
  removal?: Removal;
  children: ReactNode;
}

/** The frame of the child and school editors: saving, removing, and leaving with unsaved changes. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  form,
  save,
  removal,
  children,
}: EditorScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  const [isConfirming, setIsConfirming] = useState(false);
  const saving = useHouseholdMutation(save);
  const removing = useHouseholdMutation(async () => removal?.remove());
  const discardDialog = useDiscardGuard({
    isDirty: form.formState.isDirty,
    isFinished: saving.isSuccess || removing.isSuccess,
  });
  const submit = form.handleSubmit((output) => saving.mutate(output));

  return (
    <Screen
      header={<BackHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button label="Save" isDisabled={isReadOnly} isLoading={saving.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <StatusNotices offlineMessage="You can save this when you’re back online." />
      <FormProvider {...form}>{children}</FormProvider>
      {removal && (
        <Button
          label={`Remove ${removal.name}`}
          variant="dangerText"
          size="md"
          isDisabled={isReadOnly}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {removal && isConfirming && (
        <ActionDialog
          title={`Remove ${removal.name}?`}
          message={removal.consequence}
          confirmLabel="Remove"
          action={() => removing.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
