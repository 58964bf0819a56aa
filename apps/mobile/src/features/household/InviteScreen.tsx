import { BackHeader, Banner, Button, Field, Intro, OptionList, Screen } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { FormTextField } from "../../forms/FormTextField";
import { emailInputProps, emailSchema } from "../../forms/schemas";
import type { StackScreenProps } from "../../navigation/types";
import { useApi } from "../../session/context";
import { StatusNotices } from "../../sync";
import { useHousehold } from "./useHousehold";
import { useHouseholdMutation } from "./useHouseholdMutation";
import { roleDescriptions, roleLabels } from "./wording";

const inviteSchema = z.object({ email: emailSchema, role: z.enum(["adult", "helper"]) });

const roleOptions = inviteSchema.shape.role.options.map((role) => ({
  value: role,
  label: roleLabels[role],
  description: roleDescriptions[role],
}));

export function InviteScreen({ navigation }: StackScreenProps<"Invite">) {
  const { isReadOnly } = useHousehold();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: "", role: "adult" as const },
  });
  const { field: role } = useController({ control, name: "role" });
  const { mutate, isPending, error } = useHouseholdMutation(useApi().createInvite);
  const submit = handleSubmit((invite) =>
    mutate(invite, { onSuccess: ({ id }) => navigation.replace("InviteDetail", { inviteId: id }) }),
  );

  return (
    <Screen
      header={<BackHeader onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Send invite" isDisabled={isReadOnly} isLoading={isPending} onPress={() => void submit()} />
        </>
      }
    >
      <StatusNotices offlineMessage="You can send this when you’re back online." />
      <Intro title="Invite an adult" message="We’ll email them a code that works for 7 days." />
      <FormTextField
        {...emailInputProps}
        control={control}
        name="email"
        label="Their email address"
        autoComplete="off"
        autoFocus
      />
      <Field label="Role">
        <OptionList options={roleOptions} selectedValue={role.value} onSelect={role.onChange} />
      </Field>
      <Banner
        icon="review"
        title="They’ll see every letter"
        message="Adults and helpers see the whole plan and everything you’ve forwarded."
      />
    </Screen>
  );
}
