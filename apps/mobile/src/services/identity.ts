import type { IdentitySignIn, Providers } from "@bookbag/api";
import type { ComponentType } from "react";

export type IdentityProviderName = keyof Providers;

export interface IdentityButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  /** The provider's own button, as its brand rules require. */
  Button: ComponentType<IdentityButtonProps>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<IdentitySignIn | null>;
}

/** A provider is null when this platform or build does not support it. */
export type IdentityProviders = Record<IdentityProviderName, IdentityProvider | null>;
