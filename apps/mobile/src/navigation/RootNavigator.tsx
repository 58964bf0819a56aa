import { useEffect } from "react";

import { useHouseholdQuery } from "../features/household/queries";
import { HouseholdContext } from "../features/household/useHousehold";
import { useSession, useSessionState } from "../session/context";
import { SyncProvider } from "../sync";
import { HouseholdNavigator } from "./HouseholdNavigator";

export function RootNavigator() {
  const session = useSession();
  const state = useSessionState();
  useEffect(() => void session.restore(), [session]);

  if (state.status !== "signed_in") return null;
  return (
    <SyncProvider key={state.userId} userId={state.userId}>
      <SignedInNavigator />
    </SyncProvider>
  );
}

function SignedInNavigator() {
  const { data: household } = useHouseholdQuery();
  if (!household) return null;
  return (
    <HouseholdContext value={household}>
      <HouseholdNavigator />
    </HouseholdContext>
  );
}
