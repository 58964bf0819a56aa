import { Button, showToast, Stack, TextField } from "@bookbag/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { getErrorMessage } from "../../errors/messages";
import { showError } from "../../errors/showError";

const CODE_LENGTH = 6;

export interface CodeFormProps {
  verify: (code: string) => Promise<unknown>;
  resend: () => Promise<void>;
}

/** Takes a mailed code, and submits it as soon as it is complete. */
export function CodeForm({ verify, resend }: CodeFormProps) {
  const [code, setCode] = useState("");
  const verification = useMutation({ mutationFn: (completeCode: string) => verify(completeCode) });
  const resending = useMutation({
    mutationFn: resend,
    onSuccess: () => {
      changeCode("");
      showToast({ message: "We’ve sent a new code" });
    },
    onError: (error) => showError(error),
  });

  function changeCode(text: string): void {
    // A pasted code may carry spaces, so the field has no `maxLength`.
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  return (
    <Stack>
      <TextField
        label="6-digit code"
        variant="code"
        value={code}
        onChangeText={changeCode}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        hint="It works for 10 minutes. Not there? Check your junk folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
      />
      <Button
        label="Confirm code"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button
        label="Send a new code"
        variant="text"
        size="md"
        isLoading={resending.isPending}
        onPress={resending.mutate}
      />
    </Stack>
  );
}
