import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useHouseholdQuery } from "../features/household/queries";
import { HouseholdContext } from "../features/household/useHousehold";
import { useSession, useSessionState } from "../session/context";
import { HouseholdNavigator } from "./HouseholdNavigator";

export function RootNavigator() {
  const session = useSession();
  const state = useSessionState();
  const [client] = useState(() => new QueryClient());
  useEffect(() => void session.restore(), [session]);

  if (state.status !== "signed_in") return null;
  return (
    <QueryClientProvider client={client}>
      <SignedInNavigator />
    </QueryClientProvider>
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
