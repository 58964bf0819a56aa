import { EMAIL_CODE, fill, press, renderApp } from "@bookbag/dev/testing";
import { screen, waitFor } from "@testing-library/react-native";

async function requestCode(email = "sam@example.com") {
  await press("Continue with email");
  await fill("Email address", email);
  await press("Send me a code");
}

const findPlanTab = () => screen.findByRole("tab", { name: "Plan" });

test("a pasted code signs in without another tap", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fill("6-digit code", ` ${EMAIL_CODE.slice(0, 3)} ${EMAIL_CODE.slice(3)} `);

  expect(await findPlanTab()).toBeOnTheScreen();
});

test("the address is sent trimmed and in lower case", async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await requestCode(" Sam@Example.com ");

  await screen.findByText("Check your email");
  expect(server.getRequestBodies("POST /auth/email")).toEqual([{ email: "sam@example.com" }]);
});

test("a malformed address is refused before any request", async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await requestCode("sam@example");

  await screen.findByText(/Enter an email address/);
  expect(server.getRequestBodies("POST /auth/email")).toEqual([]);
});

test("a wrong code is explained", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fill("6-digit code", "000000");

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test("a new code can be requested", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await requestCode();

  await press("Send a new code");

  await screen.findByText("We’ve sent a new code");
  expect(server.getRequestBodies("POST /auth/email")).toHaveLength(2);
});

test.each(["Apple", "Google"])("%s sign-in sends its identity token", async (name) => {
  const { server } = await renderApp({ isSignedIn: false });

  await press(`Continue with ${name}`);

  await findPlanTab();
  expect(server.getRequestBodies(`POST /auth/${name.toLowerCase()}`)).toMatchObject([
    { identityToken: `${name} identity token` },
  ]);
});

test.each([
  ["the server", ({ database }) => (database.providers.apple = false)],
  ["the build", ({ services }) => (services.identityProviders.apple = null)],
])("a provider that %s does not support is hidden", async (_, arrange) => {
  await renderApp({ isSignedIn: false, arrange });

  await screen.findByText("Continue with Google");

  expect(screen.queryByText("Continue with Apple")).toBeNull();
});

test("the session survives a relaunch", async () => {
  const { relaunch } = await renderApp({ isSignedIn: false });
  await press("Continue with Apple");
  await findPlanTab();

  await relaunch();

  expect(await findPlanTab()).toBeOnTheScreen();
});

test("a refused refresh token returns to Welcome with the reason", async () => {
  await renderApp({ arrange: ({ server }) => server.failRoute("POST /auth/refresh", 401, "unauthenticated") });

  expect(await screen.findByText("Please sign in again")).toBeOnTheScreen();
});

describe("signing out", () => {
  async function signOut() {
    await press("Household", "Settings", "Sign out", "Yes, sign out");
    await screen.findByText("Continue with email");
  }

  test("revokes the refresh token", async () => {
    const { server } = await renderApp();

    await signOut();

    expect(server.getRequestBodies("POST /auth/sign-out")).toEqual([{ refreshToken: expect.any(String) }]);
  });

  test("leaves none of the household's data on the phone", async () => {
    const { services } = await renderApp();
    await waitFor(() => expect(services.storage.joinValues()).toContain("Oakfield"));

    await signOut();

    expect(services.storage.joinValues()).not.toMatch(/Oakfield|Amy|sam@|Museum/);
  });

  test("works when the server fails", async () => {
    const { services } = await renderApp({ arrange: ({ server }) => server.failRoute("POST /auth/sign-out") });

    await signOut();

    expect(await services.secureStorage.getAllKeys()).toEqual([]);
  });
});
