import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";

import type { IdentityButtonProps, IdentityProvider } from "../identity";

function GoogleButton({ onPress }: IdentityButtonProps) {
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} style={{ width: "100%" }} onPress={onPress} />;
}

export function createGoogleProvider(clientIds: { webClientId: string; iosClientId: string }): IdentityProvider {
  GoogleSignin.configure(clientIds);
  return {
    Button: GoogleButton,

    async signIn() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      // Otherwise the next sign-in reuses this account without asking.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) throw new Error("Google's response has no idToken");
      return { identityToken: idToken, displayName: user.givenName ?? undefined };
    },
  };
}
