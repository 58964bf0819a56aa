import { createApi, type ApiError, type Session as IssuedSession } from "@bookbag/api";
import { createStore } from "zustand";

import { reportError } from "../errors/reportError";
import type { Services } from "../services";
import { clearLocalData, type ClearOptions } from "./clearLocalData";
import { deleteStoredSession, readStoredSession, writeStoredSession } from "./storedSession";

export type SessionState =
  { status: "loading" } | { status: "signed_out"; isExpired: boolean } | { status: "signed_in"; userId: string };

export type Session = ReturnType<typeof createSession>;

/** Whose unsent edits and drafts are still on the phone after their session expired. */
const EXPIRED_USER_KEY = "session.expiredUserId";

const sessions = new WeakMap<Services, Session>();

/** The screens and the background task share one session, so that they never rotate one refresh token twice. */
export function getSession(services: Services): Session {
  const session = sessions.get(services) ?? createSession(services);
  sessions.set(services, session);
  return session;
}

function createSession(services: Services) {
  const store = createStore<SessionState>(() => ({ status: "loading" }));
  const errorListeners = new Set<(error: ApiError) => void>();
  let tokens: { accessToken?: string; refreshToken: string } | null = null;
  let restoration: Promise<void> | undefined;

  const api = createApi({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    onError: (error) => errorListeners.forEach((listener) => listener(error)),
    tokens: {
      getAccessToken: () => tokens?.accessToken ?? null,
      getRefreshToken: () => tokens?.refreshToken ?? null,
      save: saveTokens,
      expire: expireSession,
    },
  });

  async function saveTokens(issued: IssuedSession): Promise<void> {
    tokens = issued;
    await writeStoredSession(services.secureStorage, issued);
  }

  async function loadStoredSession(): Promise<void> {
    const stored = await readStoredSession(services.secureStorage).catch((error: unknown) => {
      reportError(services.crashReporting, error);
      return null;
    });
    tokens = stored;
    store.setState(
      stored ? { status: "signed_in", userId: stored.userId } : { status: "signed_out", isExpired: false },
      true,
    );
  }

  async function endSession(options: ClearOptions): Promise<void> {
    tokens = null;
    // Unmounts the screens first, so that nothing writes to the storage being cleared.
    store.setState({ status: "loading" }, true);
    await deleteStoredSession(services.secureStorage).catch((error: unknown) =>
      reportError(services.crashReporting, error),
    );
    await clearLocalData(services, options);
    store.setState({ status: "signed_out", isExpired: options.shouldKeepEdits }, true);
  }

  async function expireSession(): Promise<void> {
    const state = store.getState();
    if (state.status === "signed_in") await services.storage.setItem(EXPIRED_USER_KEY, state.userId);
    await endSession({ shouldKeepEdits: true });
  }

  async function clearOtherUsersData(userId: string): Promise<void> {
    const expiredUserId = await services.storage.getItem(EXPIRED_USER_KEY);
    if (expiredUserId !== null && expiredUserId !== userId) await clearLocalData(services, { shouldKeepEdits: false });
    await services.storage.removeItem(EXPIRED_USER_KEY);
  }

  return {
    api,
    store,

    /** Reads the stored session once. It needs no network. */
    restore: (): Promise<void> => (restoration ??= loadStoredSession()),

    async signIn(issued: IssuedSession): Promise<void> {
      await clearOtherUsersData(issued.userId);
      await saveTokens(issued);
      store.setState({ status: "signed_in", userId: issued.userId }, true);
    },

    async signOut(): Promise<void> {
      // An unreachable server must not keep someone signed in. The token then lapses by itself.
      if (tokens) await api.signOut(tokens.refreshToken).catch(() => undefined);
      await endSession({ shouldKeepEdits: false });
    },

    /** Removes the household's data from the phone and stays signed in. */
    async clearHouseholdData(): Promise<void> {
      const state = store.getState();
      if (state.status !== "signed_in") return;
      store.setState({ status: "loading" }, true);
      await clearLocalData(services, { shouldKeepEdits: false });
      if (tokens) store.setState(state, true);
    },

    /** Reports each failed authenticated call. Returns the unsubscribe function. */
    onApiError(listener: (error: ApiError) => void): () => void {
      errorListeners.add(listener);
      return () => void errorListeners.delete(listener);
    },
  };
}
