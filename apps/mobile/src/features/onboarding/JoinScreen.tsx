import { BackHeader, Button, Intro, Screen } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { getNextKeyProps } from "../../forms/focus";
import { FormTextField } from "../../forms/FormTextField";
import { emailInputProps } from "../../forms/schemas";
import { useJoinForm, type JoinOptions } from "./useJoinForm";

const errorWording = {
  subscription_required: "That household’s subscription has ended. Your code will work once its owner subscribes.",
};

export function JoinScreen(options: JoinOptions) {
  const navigation = useNavigation();
  const { control, setFocus, hasInvite, isEmailAsked, isPending, error, submit } = useJoinForm(options);
  return (
    <Screen
      header={<BackHeader onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorNotice error={error} wording={errorWording} />
          <Button label="Join household" isLoading={isPending} onPress={submit} />
        </>
      }
    >
      <Intro title="Join a household" message="The code is in your invite email." />
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        variant="code"
        autoFocus={!hasInvite}
        {...getNextKeyProps(() => setFocus("displayName"))}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="As the family knows you."
        autoFocus={hasInvite && !options.defaultName}
        returnKeyType="go"
        onSubmitEditing={submit}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {isEmailAsked && (
        <FormTextField
          {...emailInputProps}
          control={control}
          name="invitedEmail"
          label="Address the invite was sent to"
          hint="Needed if you signed in with a different address."
        />
      )}
    </Screen>
  );
}
