import openApi from "../../../server/openapi.json";
import { createApi } from "./api";

const NOT_CALLED_OVER_HTTP = ["GET /live", "GET /livez", "GET /readyz"];
const PLACEHOLDER = "{}";

function listServerOperations() {
  return Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{\w+\}/g, PLACEHOLDER)}`),
  );
}

async function listClientOperations() {
  const operations = new Set();
  const { signInWithIdentity, liveUrl, ...calls } = createApi({
    baseUrl: "https://api.example",
    tokens: { getAccessToken: () => "access", getRefreshToken: () => "refresh", save: async () => undefined },
    adapter: async ({ method, url }) => {
      operations.add(`${method.toUpperCase()} ${url}`);
      return { status: 200, data: {} };
    },
  });
  await Promise.all([
    ...["apple", "google"].map((provider) => signInWithIdentity(provider, {})),
    ...Object.values(calls).map((call) => call(PLACEHOLDER, PLACEHOLDER)),
  ]);
  return [...operations];
}

test("the client calls exactly the operations of server/openapi.json", async () => {
  const expected = listServerOperations().filter((operation) => !NOT_CALLED_OVER_HTTP.includes(operation));

  expect((await listClientOperations()).sort()).toEqual(expected.sort());
});
