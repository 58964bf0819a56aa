import { buildSource, fill, press, renderApp } from "@bookbag/dev/testing";
import { act, screen } from "@testing-library/react-native";

const renderSetup = (arrange) => renderApp({ database: { household: null }, arrange });

async function fillRequiredFields() {
  await fill("Your name", "Sam");
  await fill("First name", "Amy");
  await fill("School name", "Oakfield Primary");
}

async function submitSetup(server) {
  await press("Start 7-day free trial");
  await screen.findByText("Your forwarding address");
  return server.getRequestBodies("POST /households")[0];
}

test("three fields are enough to create a household", async () => {
  const { server } = await renderSetup();
  await fillRequiredFields();

  expect(await submitSetup(server)).toEqual({
    name: "Sam’s family",
    displayName: "Sam",
    schools: [{ name: "Oakfield Primary", calendarFeedUrl: null }],
    children: [{ firstName: "Amy", yearGroup: null, className: null, colour: "#1f6f6b", schoolIndex: 0 }],
  });
});

test("the forwarding address leads to the plan", async () => {
  const { server } = await renderSetup();
  await fillRequiredFields();
  await submitSetup(server);

  await press("Go to my plan");

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeSelected();
});

describe("on the first visit to the forwarding address", () => {
  async function completeSetup() {
    const app = await renderSetup();
    await fillRequiredFields();
    await submitSetup(app.server);
    return app;
  }

  async function receiveSource({ database, server }, overrides) {
    database.sources = [buildSource(overrides)];
    await act(() => server.publish("sources"));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test("a forwarded email with an item opens the plan", async () => {
    await receiveSource(await completeSetup(), { kind: "email", itemCount: 1 });

    expect(screen.getByRole("tab", { name: "Plan" })).toBeSelected();
  });

  test("a school calendar's items leave the address on screen", async () => {
    await receiveSource(await completeSetup(), { kind: "feed", itemCount: 20 });

    expect(screen.getByText("Your forwarding address")).toBeVisible();
  });

  test("Snap a letter opens the camera at once", async () => {
    await completeSetup();

    await press("Snap a letter");

    expect(await screen.findByText("Crop the page")).toBeVisible();
  });
});

describe("with a second child at a second school", () => {
  async function fillTwoSchools() {
    await fillRequiredFields();
    await press("Add another school");
    await fill("School name", "Riverside");
    await press("Add another child");
    await fill("First name", "Leo");
    await press("Year group", "Year 8", "School:", "Riverside");
  }

  test("that child gets their own school and colour", async () => {
    const { server } = await renderSetup();
    await fillTwoSchools();

    const { children } = await submitSetup(server);

    expect(children[1]).toMatchObject({ firstName: "Leo", yearGroup: "Year 8", colour: "#7b3f7a", schoolIndex: 1 });
  });

  test("removing that school moves the child to the other", async () => {
    const { server } = await renderSetup();
    await fillTwoSchools();

    await press("Remove this school");

    expect((await submitSetup(server)).children.map(({ schoolIndex }) => schoolIndex)).toEqual([0, 0]);
  });
});

test("each missing field says what it needs", async () => {
  await renderSetup();

  await press("Start 7-day free trial");

  for (const message of ["Enter your name.", "Enter their first name.", "Enter the school’s name."]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test("a failed request keeps what was typed", async () => {
  await renderSetup(({ server }) => server.failRoute("POST /households"));
  await fillRequiredFields();

  await press("Start 7-day free trial");

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Amy");
});

test("the name from Apple or Google is filled in", async () => {
  await renderSetup(({ database }) => (database.account.suggestedName = "Samira"));

  expect(await screen.findByDisplayValue("Samira")).toBeOnTheScreen();
});

test("the forwarding address can be copied", async () => {
  const { services, database } = await renderApp();

  await press("Household", "Forwarding address", "Copy address");

  expect(services.sharing.copiedText).toBe(database.household.inboundAddress);
});
