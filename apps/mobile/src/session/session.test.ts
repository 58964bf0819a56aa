import { createTestEnvironment } from "@bookbag/dev/testing";

import { clearLocalData } from "./clearLocalData";
import { getSession } from "./session";

jest.mock("./clearLocalData");

beforeEach(() => jest.clearAllMocks());

async function createExpiredSession() {
  const { services, server } = await createTestEnvironment();
  server.failRoute("POST /auth/refresh", 401, "unauthenticated");
  const session = getSession(services);
  await session.restore();
  await session.api.getHousehold().catch(() => undefined);
  return session;
}

test.each([
  ["keeps unsent work for the same user", "user-sam", [true]],
  ["clears unsent work before another user signs in", "user-priya", [true, false]],
])("an expired session %s", async (_, userId, expectedKeepFlags) => {
  const session = await createExpiredSession();

  await session.signIn({ accessToken: "access", refreshToken: "refresh", userId });

  expect(clearLocalData.mock.calls.map(([, { shouldKeepEdits }]) => shouldKeepEdits)).toEqual(expectedKeepFlags);
});

test("a stored session is restored without a network", async () => {
  const { services } = await createTestEnvironment();
  services.network.setOnline(false);
  const session = getSession(services);

  await session.restore();

  expect(session.store.getState()).toEqual({ status: "signed_in", userId: "user-sam" });
});

test("an unreadable stored session leads to sign-in", async () => {
  const { services } = await createTestEnvironment();
  await services.secureStorage.setItem("session", "{");
  const session = getSession(services);

  await session.restore();

  expect(session.store.getState().status).toBe("signed_out");
});
