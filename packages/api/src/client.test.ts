import { AxiosError } from "axios";

import { createApi } from "./api";

const ISSUED = { accessToken: "access-2", refreshToken: "refresh-2", userId: "user" };

/** A client whose access token has expired. `refresh` answers POST /auth/refresh. */
function setUp({ refresh = async () => ({ status: 200, data: ISSUED }), answer = { status: 200, data: {} } } = {}) {
  const state = { tokens: { accessToken: "access-1", refreshToken: "refresh-1" }, requests: [] };
  const expire = jest.fn(async () => void (state.tokens = null));
  const onError = jest.fn();

  async function adapter(config) {
    state.requests.push(config);
    const isAuthorised = config.headers.Authorization === "Bearer access-2";
    const ordinaryResponse = isAuthorised ? answer : { status: 401, data: { code: "unauthenticated" } };
    const response = config.url === "/auth/refresh" ? await refresh(state) : ordinaryResponse;
    if (response.status >= 400) throw new AxiosError("Failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  }

  const api = createApi({
    baseUrl: "https://api.example",
    adapter,
    onError,
    tokens: {
      getAccessToken: () => state.tokens?.accessToken ?? null,
      getRefreshToken: () => state.tokens?.refreshToken ?? null,
      save: async (session) => void (state.tokens = session),
      expire,
    },
  });
  return { api, state, expire, onError };
}

test("concurrent calls that get a 401 share one refresh", async () => {
  const { api, state } = setUp();

  await Promise.all([api.getPlan(), api.getHousehold(), api.listSources()]);

  expect(state.requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(1);
});

test("a refused refresh token ends the session", async () => {
  const { api, expire } = setUp({ refresh: async () => ({ status: 401, data: { code: "unauthenticated" } }) });

  await expect(api.getPlan()).rejects.toMatchObject({ status: 401 });
  expect(expire).toHaveBeenCalledTimes(1);
});

test.each([
  ["a network failure", () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)), "network_error"],
  ["a timeout", () => Promise.reject(new AxiosError("Timeout", AxiosError.ETIMEDOUT)), "timeout"],
  ["a proxy's error page", async () => ({ status: 502, data: "<html>Bad gateway</html>" }), "unavailable"],
])("%s during a refresh keeps the session", async (_, refresh, expectedCode) => {
  const { api, expire } = setUp({ refresh });

  await expect(api.getPlan()).rejects.toMatchObject({ code: expectedCode });
  expect(expire).not.toHaveBeenCalled();
});

test("a refresh that finishes after sign-out does not sign the user back in", async () => {
  const { api, state } = setUp({
    refresh: async (current) => {
      current.tokens = null;
      return { status: 200, data: ISSUED };
    },
  });

  await expect(api.getPlan()).rejects.toMatchObject({ status: 401 });
  expect(state.tokens).toBeNull();
});

test("a call is retried only once after a refresh", async () => {
  const { api, state } = setUp({ answer: { status: 401, data: { code: "unauthenticated" } } });

  await expect(api.getPlan()).rejects.toMatchObject({ status: 401 });
  expect(state.requests.map(({ url }) => url)).toEqual(["/plan", "/auth/refresh", "/plan"]);
});

test("the observer gets the server's code and request id", async () => {
  const { api, onError } = setUp({ answer: { status: 402, data: { code: "subscription_required", requestId: "r1" } } });

  await expect(api.getPlan()).rejects.toThrow();
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "subscription_required", requestId: "r1" }));
});

test("a call times out after 15 seconds", async () => {
  const { api, state } = setUp();

  await api.getPlan();

  expect(state.requests.map(({ timeout }) => timeout)).toEqual([15_000, 15_000, 15_000]);
});
