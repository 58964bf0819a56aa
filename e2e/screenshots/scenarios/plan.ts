import { buildDeadlineFields, buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import type { Backend, Scenario, ScenarioContext } from "../scenario";
import { changeHousehold, expireSubscription, tapInOrder, tapThenExpire, tapThenGoOffline } from "../steps";

function addUnusualItems({ database }: Backend): void {
  database.items = [
    buildItem({ id: "photos", title: "Order school photos", amountPence: 900, ...buildDeadlineFields("2026-10-30") }),
    buildItem({ id: "book-fair", title: "Book fair", ...buildEventFields("2026-11-01", { lastDay: "2026-11-03" }) }),
    buildItem({
      id: "kit",
      title: "Bring swimming kit",
      childIds: ["amy", "leo"],
      schoolId: null,
      assigneeId: "priya",
    }),
    buildItem({
      id: "football",
      title: "Football club",
      isCancelled: true,
      ...buildEventFields("2026-11-03", { startTime: "15:30" }),
    }),
    buildItem({
      id: "disco",
      title: "Disco",
      isConfirmed: false,
      ...buildEventFields("2026-11-04", { startTime: "17:00" }),
    }),
    buildItem({ id: "labels", title: "Name all uniform", dueAt: null }),
    buildItem({ id: "sports-day", title: "Sports day", ...buildEventFields("2027-06-25") }),
  ];
}

function addSeries({ database }: Backend): void {
  database.items = ["2026-11-03", "2026-11-10", "2026-11-17"].map((day) =>
    buildItem({
      id: day,
      title: "Swimming",
      seriesId: "swimming",
      ...buildEventFields(day, { startTime: "13:30", endTime: "14:30" }),
    }),
  );
}

/** With large text, a row further down is not mounted. */
function keepItem(itemId: string) {
  return ({ database }: Backend) => (database.items = database.items.filter(({ id }) => id === itemId));
}

/** Drags a row sideways with touch events, since a mouse drag also presses it. Returns the function that lifts the finger. */
async function dragRow({ page }: ScenarioContext, title: string, distance: number): Promise<() => Promise<unknown>> {
  const box = await page.getByText(title).boundingBox();
  if (!box) throw new Error(`Row "${title}" is not visible`);
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = [{ x: 200 + (distance * step) / stepCount, y: box.y }];
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

function swipeRow(distance: number, expectedToast: RegExp) {
  return async (context: ScenarioContext): Promise<void> => {
    const release = await dragRow(context, "Book drama club place", distance);
    await release();
    await context.waitForText(expectedToast);
  };
}

const waitForPlan = ({ waitForText }: ScenarioContext) => waitForText(/^(Today|Nothing yet|That didn’t load)/);

const PAST_ITEM_ID = "past-item";

/** Opens an item that the plan does not hold, so that the screen has to fetch it. */
async function openPastReminder(context: ScenarioContext): Promise<void> {
  await waitForPlan(context);
  await context.page.evaluate(
    (itemId) => fakeServices.push.tapNotification({ itemId, date: "2026-10-30" }),
    PAST_ITEM_ID,
  );
}

const PAYMENT_ROW = /^Pay £12.50 for museum trip,/;
const ADD_BUTTON = /^Add$/;

export const planScenarios: Scenario[] = [
  { name: "plan-full", act: waitForPlan, hasNarrowVariant: true },
  { name: "plan-sections", act: waitForPlan, arrange: addUnusualItems, hasNarrowVariant: true },
  { name: "plan-timed-event", act: waitForPlan, arrange: keepItem("parents-evening"), hasNarrowVariant: true },
  { name: "plan-no-date", arrange: addUnusualItems, act: tapInOrder("No date") },
  { name: "plan-selected-day", act: tapInOrder("Friday 6 November") },
  { name: "plan-one-child", act: tapInOrder(/^Leo$/) },
  { name: "plan-swiping", act: (context) => dragRow(context, "Book drama club place", -150) },
  { name: "plan-swiped-done", act: swipeRow(150, /^Ticked off/) },
  { name: "plan-swiped-deleted", act: swipeRow(-150, /^Deleted/) },
  { name: "plan-empty", act: waitForPlan, arrange: ({ database }) => (database.items = []), hasNarrowVariant: true },
  { name: "plan-loading", arrange: ({ server }) => server.stallRoute("GET /plan") },
  { name: "plan-error", act: waitForPlan, arrange: ({ server }) => server.failRoute("GET /plan") },
  {
    name: "plan-offline",
    async act({ waitForText, goOffline, tap }) {
      await waitForText("Book drama club place");
      await goOffline();
      await tap(/^Book drama club place$/);
    },
  },
  { name: "plan-read-only", arrange: expireSubscription, act: tapInOrder("Just read my plan") },
  {
    name: "plan-refused-edit",
    arrange: ({ server }) => server.failRoute("PATCH /items/:id", 404, "not_found"),
    act: tapInOrder(/^Book drama club place$/),
  },
  { name: "plan-search", act: ({ tap, fill }) => tap("Search").then(() => fill("Search the plan", "trip")) },
  { name: "plan-search-empty", act: ({ tap, fill }) => tap("Search").then(() => fill("Search the plan", "violin")) },
  { name: "plan-add", act: tapInOrder(ADD_BUTTON), hasNarrowVariant: true },
  { name: "plan-trial-ending", arrange: changeHousehold({ trialEndsAt: "2026-11-03T09:00:00Z" }), act: waitForPlan },
  { name: "plan-payment-problem", arrange: changeHousehold({ subscriptionState: "grace" }), act: waitForPlan },

  { name: "payments-full", act: tapInOrder("To pay"), hasNarrowVariant: true },
  { name: "payments-empty", act: tapInOrder("To pay", /^Book drama club place$/, /^Pay £12.50 for museum trip$/) },
  { name: "payments-offline", act: tapThenGoOffline("To pay") },
  { name: "payments-read-only", arrange: expireSubscription, act: tapInOrder("Just read my plan", "To pay") },

  { name: "item-deadline", arrange: keepItem("museum-payment"), act: tapInOrder(PAYMENT_ROW), hasNarrowVariant: true },
  { name: "item-event", act: tapInOrder("Museum trip,") },
  { name: "item-done", act: tapInOrder("Return flu consent form,") },
  { name: "item-cancelled", arrange: addUnusualItems, act: tapInOrder("Football club,") },
  { name: "item-unreviewed", arrange: addUnusualItems, act: tapInOrder("Disco,") },
  {
    name: "item-reminders",
    arrange: keepItem("museum-payment"),
    act: tapInOrder(PAYMENT_ROW, "Remind me"),
    hasNarrowVariant: true,
  },
  { name: "item-assignee", act: tapInOrder(PAYMENT_ROW, "Who’s doing it", "Who’s doing it: You") },
  { name: "item-series", arrange: addSeries, act: tapInOrder("Swimming,", "Delete") },
  { name: "item-all-day", act: tapInOrder("Non-uniform day,") },
  { name: "item-loading", arrange: ({ server }) => server.stallRoute("GET /items/:id"), act: openPastReminder },
  { name: "item-error", arrange: ({ server }) => server.failRoute("GET /items/:id"), act: openPastReminder },
  {
    name: "item-deleted",
    arrange: ({ database }) => database.items.push(buildItem({ id: PAST_ITEM_ID, isDeleted: true })),
    act: openPastReminder,
  },
  { name: "item-offline", act: tapThenGoOffline(PAYMENT_ROW) },
  { name: "item-read-only", arrange: expireSubscription, act: tapInOrder("Just read my plan", PAYMENT_ROW) },

  { name: "editor-new", act: tapInOrder(ADD_BUTTON, "Add by hand") },
  { name: "editor-errors", act: tapInOrder(ADD_BUTTON, "Add by hand", "Add to plan") },
  {
    name: "editor-event",
    arrange: keepItem("parents-evening"),
    act: tapInOrder("Parents’ evening,", "Edit"),
    hasNarrowVariant: true,
  },
  {
    name: "editor-discard",
    arrange: keepItem("parents-evening"),
    act: tapInOrder("Parents’ evening,", "Edit", /^To-do$/, "Close"),
    hasNarrowVariant: true,
  },
  { name: "editor-offline", act: tapThenGoOffline(PAYMENT_ROW, "Edit") },
  { name: "editor-read-only", act: tapThenExpire(PAYMENT_ROW, "Edit") },
];
