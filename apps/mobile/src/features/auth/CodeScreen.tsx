import { BackHeader, Intro, Screen } from "@bookbag/ui";

import { useSession } from "../../session/context";
import { CodeForm } from "./CodeForm";
import type { AuthScreenProps } from "./types";

export function CodeScreen({ navigation, route }: AuthScreenProps<"Code">) {
  const { api, signIn } = useSession();
  const { email } = route.params;
  return (
    <Screen header={<BackHeader onBack={navigation.goBack} />}>
      <Intro title="Check your email" message={`We’ve sent a code to ${email}.`} />
      <CodeForm
        verify={async (code) => signIn(await api.verifySignInCode(email, code))}
        resend={() => api.requestSignInCode(email)}
      />
    </Screen>
  );
}
