import { createHash } from "node:crypto";

import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";

import { appleProvider } from "./apple";
import { createGoogleProvider } from "./google";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));

describe("Apple", () => {
  test("gets the SHA-256 of the nonce that the server gets", async () => {
    signInAsync.mockResolvedValue({ identityToken: "token", fullName: null });

    const { nonce } = await appleProvider.signIn();

    expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash("sha256").update(nonce).digest("hex"));
  });

  test("supplies the token and the given name", async () => {
    signInAsync.mockResolvedValue({ identityToken: "token", fullName: { givenName: "Sam", familyName: "Taylor" } });

    expect(await appleProvider.signIn()).toMatchObject({ identityToken: "token", displayName: "Sam" });
  });

  test("supplies the code with which the server can later revoke access", async () => {
    signInAsync.mockResolvedValue({ identityToken: "token", authorizationCode: "code", fullName: null });

    expect(await appleProvider.signIn()).toMatchObject({ authorizationCode: "code" });
  });

  test("resolves to null when the user cancels", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error("Canceled"), { code: "ERR_REQUEST_CANCELED" }));

    expect(await appleProvider.signIn()).toBeNull();
  });
});

describe("Google", () => {
  const provider = createGoogleProvider({ webClientId: "web", iosClientId: "ios" });

  test("supplies the token and the given name", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { idToken: "token", user: { givenName: "Sam" } } });

    expect(await provider.signIn()).toEqual({ identityToken: "token", displayName: "Sam" });
  });

  test("resolves to null when the user cancels", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

    expect(await provider.signIn()).toBeNull();
  });
});
