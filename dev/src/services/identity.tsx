import type { IdentityProvider, IdentityProviders } from "@bookbag/mobile/src/services/identity";
import { Button, type ButtonProps } from "@bookbag/ui";

function createFakeProvider(name: string, buttonProps: Omit<ButtonProps, "label" | "onPress">): IdentityProvider {
  return {
    Button: ({ onPress }) => <Button {...buttonProps} label={`Continue with ${name}`} onPress={onPress} />,
    signIn: async () => ({ identityToken: `${name} identity token`, displayName: "Sam" }),
  };
}

/** Only the in-memory server accepts these tokens. */
export function createFakeIdentityProviders(): IdentityProviders {
  return {
    apple: createFakeProvider("Apple", { icon: "apple", variant: "inverse" }),
    google: createFakeProvider("Google", { icon: "google", variant: "secondary" }),
  };
}
