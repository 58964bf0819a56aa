import { Button, Screen } from "@bookbag/ui";
import { useEffect, useState } from "react";

import { AuthNavigator } from "../features/auth/AuthNavigator";
import { useHouseholdQuery } from "../features/household/queries";
import { HouseholdContext } from "../features/household/useHousehold";
import { OnboardingNavigator } from "../features/onboarding/OnboardingNavigator";
import { useServices } from "../services/context";
import { useSession, useSessionState } from "../session/context";
import { QueryState, SyncProvider } from "../sync";
import { HouseholdNavigator } from "./HouseholdNavigator";

/** Shows one of three navigators: signed out, signed in without a household, or a household's member. */
export function RootNavigator() {
  const { hideSplashScreen } = useServices();
  const session = useSession();
  const state = useSessionState();
  useEffect(() => void session.restore().then(() => hideSplashScreen()), [session, hideSplashScreen]);

  switch (state.status) {
    case "loading":
      return null;
    case "signed_out":
      return <AuthNavigator />;
    case "signed_in":
      return (
        <SyncProvider key={state.userId} userId={state.userId}>
          <SignedInNavigator />
        </SyncProvider>
      );
  }
}

function SignedInNavigator() {
  const { signOut } = useSession();
  const query = useHouseholdQuery();
  const [isNewHousehold, setIsNewHousehold] = useState(false);

  if (query.data === undefined) {
    return (
      <Screen footer={query.isError && <Button label="Sign out" variant="text" onPress={() => void signOut()} />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (query.data === null) return <OnboardingNavigator onHouseholdCreated={() => setIsNewHousehold(true)} />;
  return (
    <HouseholdContext value={query.data}>
      <HouseholdNavigator isNewHousehold={isNewHousehold} />
    </HouseholdContext>
  );
}
