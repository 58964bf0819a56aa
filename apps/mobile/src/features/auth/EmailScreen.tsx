import { BackHeader, Button, Intro, Screen } from "@bookbag/ui";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { FormTextField } from "../../forms/FormTextField";
import { useApi } from "../../session/context";
import { usePendingInvite } from "../onboarding/pendingInvite";
import type { AuthScreenProps } from "./types";
import { useEmailForm } from "./useEmailForm";

export function EmailScreen({ navigation }: AuthScreenProps<"Email">) {
  const api = useApi();
  const { invite } = usePendingInvite();
  const { fieldProps, submit, isPending, error } = useEmailForm({
    defaultEmail: invite?.invitedEmail,
    requestCode: api.requestSignInCode,
    onSent: (email) => navigation.navigate("Code", { email }),
  });

  return (
    <Screen
      header={<BackHeader onBack={navigation.goBack} />}
      footer={<Button label="Send me a code" isLoading={isPending} onPress={submit} />}
    >
      <Intro
        title="What’s your email?"
        message="Use the address that school writes to. You’ll forward letters from it."
      />
      <FormTextField {...fieldProps} autoFocus />
      <ErrorNotice error={error} />
    </Screen>
  );
}
