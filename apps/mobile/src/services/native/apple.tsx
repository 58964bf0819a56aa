import { useTheme } from "@bookbag/ui";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { v4 as createId } from "uuid";

import type { IdentityButtonProps, IdentityProvider } from "../identity";

const BUTTON_HEIGHT = 52;

function AppleButton({ onPress }: IdentityButtonProps) {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === "dark" ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export const appleProvider: IdentityProvider = {
  Button: AppleButton,

  async signIn() {
    // The token carries the hash, so only the holder of the nonce can redeem it.
    const nonce = createId();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: bytesToHex(sha256(utf8ToBytes(nonce))),
      });
      if (!identityToken) throw new Error("Apple's credential has no identityToken");
      return {
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
        displayName: fullName?.givenName ?? undefined,
      };
    } catch (error) {
      if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") return null;
      throw error;
    }
  },
};
