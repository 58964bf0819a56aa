import type { NewHousehold } from "@bookbag/api";
import { Banner, Button, Card, Intro, Screen, Section, showToast } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { getNextKeyProps } from "../../forms/focus";
import { FormTextField } from "../../forms/FormTextField";
import { useApi } from "../../session/context";
import { useHouseholdRefresh } from "../household/useHouseholdMutation";
import { AccountFooter } from "./AccountFooter";
import { usePendingInvite } from "./pendingInvite";
import { createSetupValues, getDefaultHouseholdName, setupSchema } from "./setupForm";
import { ChildDrafts, SchoolDrafts } from "./SetupSections";
import { useInviteLink } from "./useInviteLink";
import { useSuggestedName } from "./useSuggestedName";

export function SetupScreen({ onCreated }: { onCreated: () => void }) {
  const api = useApi();
  const navigation = useNavigation();
  const { invite } = usePendingInvite();
  const refreshHousehold = useHouseholdRefresh();
  const [defaultValues] = useState(createSetupValues);
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues });
  const displayName = useWatch({ control: form.control, name: "displayName" });
  useSuggestedName((name) => displayName || form.setValue("displayName", name));
  useInviteLink();

  const { mutate, isPending, error } = useMutation({
    mutationFn: (household: NewHousehold) => api.createHousehold(household),
    onSuccess: onCreated,
    // Also after a failure: the household exists if only the response was lost.
    onSettled: refreshHousehold,
  });
  const submit = form.handleSubmit(
    (household) => mutate(household),
    () => showToast({ message: "Nearly there. Check the marked fields.", isError: true }),
  );

  return (
    <Screen>
      <Intro title="Set up your household" message="So that each letter finds the right child." />
      <Banner icon="invite" title="I have an invite code" onPress={() => navigation.navigate("Join")} />
      <FormProvider {...form}>
        <Section title="You">
          <Card>
            <FormTextField
              control={form.control}
              name="displayName"
              label="Your name"
              // A pending invite opens Join over this screen.
              autoFocus={!invite}
              {...getNextKeyProps(() => form.setFocus("schools.0.name"))}
              autoComplete="given-name"
              autoCapitalize="words"
            />
            <FormTextField
              control={form.control}
              name="name"
              label="Household name (optional)"
              placeholder={displayName.trim() ? getDefaultHouseholdName(displayName) : "e.g. The Taylors"}
              autoCapitalize="words"
            />
          </Card>
        </Section>
        <SchoolDrafts />
        <ChildDrafts />
      </FormProvider>
      {/* Not in the footer, where it would make the first screenful look like the whole form. */}
      <ErrorNotice error={error} />
      <Button label="Start 7-day free trial" isLoading={isPending} onPress={() => void submit()} />
      <AccountFooter />
    </Screen>
  );
}
