import { press, renderApp } from "@bookbag/dev/testing";
import { screen } from "@testing-library/react-native";

test("a signed-in member starts on the Plan tab", async () => {
  await renderApp();

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeSelected();
});

test("a first launch that cannot load the household offers Retry", async () => {
  let restoreRoute;
  await renderApp({ arrange: ({ server }) => (restoreRoute = server.failRoute("GET /household")) });
  await screen.findByRole("button", { name: "Retry" });

  restoreRoute();
  await press("Retry");

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeOnTheScreen();
});

describe("after a rendering error", () => {
  async function renderBrokenApp() {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const app = await renderApp({ arrange: ({ database }) => (database.household.memberId = "unknown") });
    await screen.findByText("Something went wrong");
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test("a report is recorded", async () => {
    const { services } = await renderBrokenApp();

    expect(services.crashReporting.reports).toHaveLength(1);
  });

  test("the way back starts from the server's data, in case the cache was the cause", async () => {
    const { database } = await renderBrokenApp();

    database.household.memberId = "sam";
    await press("Back to Bookbag");

    expect(await screen.findByRole("tab", { name: "Plan" })).toBeOnTheScreen();
  });
});
