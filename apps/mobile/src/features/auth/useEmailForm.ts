import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";

import { emailFormSchema, emailInputProps } from "../../forms/schemas";

export interface EmailFormOptions {
  defaultEmail?: string;
  requestCode: (email: string) => Promise<void>;
  onSent: (email: string) => void;
}

/** A one-field form that has a code mailed to an address. */
export function useEmailForm({ defaultEmail = "", requestCode, onSent }: EmailFormOptions) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_, email) => onSent(email),
  });
  const submit = () => {
    // A second code would replace the first one, which is already on its way.
    if (!isPending) void handleSubmit(({ email }) => mutate(email))();
  };
  const fieldProps = {
    ...emailInputProps,
    control,
    name: "email",
    returnKeyType: "send",
    onSubmitEditing: submit,
  } as const;
  return { fieldProps, submit, isPending, error };
}
