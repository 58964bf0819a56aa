import { Spinner } from "@bookbag/ui";
import { useMutation, useQuery } from "@tanstack/react-query";

import { showError } from "../../errors/showError";
import { useServices } from "../../services/context";
import type { IdentityProviderName } from "../../services/identity";
import { useSession } from "../../session/context";

const PROVIDER_NAMES: IdentityProviderName[] = ["apple", "google"];
const RETRY_INTERVAL_MS = 5_000;

/** The button of each provider that both this build and the server support. */
export function IdentityButtons() {
  const { identityProviders } = useServices();
  const session = useSession();
  const { data: serverProviders } = useQuery({
    queryKey: ["providers"],
    queryFn: session.api.getProviders,
    // After a first launch without signal, the buttons appear when the connection does.
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });
  const signIn = useMutation({
    mutationFn: async (name: IdentityProviderName) => {
      const identity = await identityProviders[name]?.signIn();
      if (identity) await session.signIn(await session.api.signInWithIdentity(name, identity));
    },
    onError: (error) => showError(error),
  });

  if (signIn.isPending) return <Spinner label="Signing in" />;
  return PROVIDER_NAMES.map((name) => {
    const provider = serverProviders?.[name] && identityProviders[name];
    return provider ? <provider.Button key={name} onPress={() => signIn.mutate(name)} /> : null;
  });
}
