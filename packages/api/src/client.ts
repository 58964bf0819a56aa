import { create, type AxiosAdapter, type AxiosRequestConfig } from "axios";

import { ApiError, toApiError } from "./error";
import type { Session } from "./schema";

const TIMEOUT_MS = 15_000;

export type HttpAdapter = AxiosAdapter;

export interface TokenStore {
  /** Null until the first refresh after a launch. */
  getAccessToken(): string | null;
  getRefreshToken(): string | null;
  save(session: Session): Promise<void>;
  /** Called when the server refuses the refresh token. */
  expire(): Promise<void>;
}

export interface ClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  /** Replaces axios's transport. */
  adapter?: HttpAdapter;
  /** Observes each failed authenticated call, before its caller does. */
  onError?: (error: ApiError) => void;
}

export function createClient({ baseUrl, tokens, adapter, onError }: ClientOptions) {
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter, transitional: { clarifyTimeoutError: true } });
  http.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  let pendingRefresh: Promise<string> | null = null;

  async function sendPublic<Body = void>(config: AxiosRequestConfig): Promise<Body> {
    return (await http.request<Body>(config)).data;
  }

  async function rotateTokens(): Promise<string> {
    const refreshToken = tokens.getRefreshToken();
    if (!refreshToken) throw new ApiError(401, "unauthenticated");
    try {
      const session = await sendPublic<Session>({ method: "POST", url: "/auth/refresh", data: { refreshToken } });
      // The user signed out while the request was in flight, and saving would sign them back in.
      if (tokens.getRefreshToken() !== refreshToken) throw new ApiError(401, "unauthenticated");
      await tokens.save(session);
      return session.accessToken;
    } catch (error) {
      // Only a refusal ends the session: after a network failure the same token is still valid.
      if (isUnauthenticated(error) && tokens.getRefreshToken() === refreshToken) await tokens.expire();
      throw error;
    }
  }

  /** Concurrent callers share one request, because the server treats reuse of a refresh token as theft. */
  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getAccessToken(): Promise<string> {
    return tokens.getAccessToken() ?? refreshAccessToken();
  }

  async function sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sendWithToken = (token: string) =>
      sendPublic<Body>({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
    const accessToken = await getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      const isAlreadyRefreshed = tokens.getAccessToken() !== accessToken;
      return sendWithToken(await (isAlreadyRefreshed ? getAccessToken() : refreshAccessToken()));
    }
  }

  async function send<Body = void>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await sendWithRefresh<Body>(config);
    } catch (error) {
      if (error instanceof ApiError) onError?.(error);
      throw error;
    }
  }

  return { send, sendPublic, getAccessToken, refreshAccessToken };
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
