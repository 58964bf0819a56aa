import { hasErrorCode, type InviteAcceptance } from "@bookbag/api";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { emailSchema } from "../../forms/schemas";
import { useApi } from "../../session/context";
import { accountKey } from "../auth/useAccount";
import { householdKey } from "../household/queries";
import { displayNameSchema } from "../household/schemas";
import { usePendingInvite } from "./pendingInvite";
import { useSuggestedName } from "./useSuggestedName";

const joinSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, "").toUpperCase())
    .pipe(z.string().length(6, "Enter the 6 characters from your invite.")),
  displayName: displayNameSchema,
  invitedEmail: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(emailSchema.optional()),
});

export interface JoinOptions {
  defaultName?: string;
  /** Called instead of showing an error when the user belongs to another household. */
  onAlreadyMember?: () => void;
}

export function useJoinForm({ defaultName = "", onAlreadyMember }: JoinOptions) {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { invite, setInvite } = usePendingInvite();
  const [isEmailAsked, setIsEmailAsked] = useState(false);
  const { control, handleSubmit, getValues, setValue, setFocus } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: "", invitedEmail: "", displayName: defaultName },
  });

  useSuggestedName((name) => getValues("displayName") || setValue("displayName", name));
  useEffect(() => {
    if (!invite) return;
    setValue("code", invite.code);
    setValue("invitedEmail", invite.invitedEmail ?? "");
  }, [invite, setValue]);
  useEffect(() => navigation.addListener("beforeRemove", () => setInvite(null)), [navigation, setInvite]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (acceptance: InviteAcceptance) => api.acceptInvite(acceptance),
    onSuccess: (household) => {
      // Clears the invite first: the household's navigator would open Join again for it.
      setInvite(null);
      queryClient.setQueryData(householdKey, household);
      void queryClient.invalidateQueries({ queryKey: accountKey });
    },
    onError: (failure, { code, invitedEmail }) => {
      if (hasErrorCode(failure, "invalid_invite")) setIsEmailAsked(true);
      if (!hasErrorCode(failure, "already_member")) return;
      setInvite({ code, invitedEmail });
      if (onAlreadyMember) onAlreadyMember();
      else void queryClient.invalidateQueries({ queryKey: householdKey });
    },
  });

  return {
    control,
    setFocus,
    hasInvite: invite !== null,
    isEmailAsked,
    isPending,
    error: hasErrorCode(error, "already_member") ? null : error,
    submit: () => void handleSubmit((acceptance) => mutate(acceptance))(),
  };
}
