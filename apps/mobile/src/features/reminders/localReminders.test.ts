import { buildItem } from "@bookbag/dev/src/demo/plan";

import { selectLocalNotifications } from "./localReminders";

const date = "2026-11-05";
const reminder = {
  fireAt: "2026-11-04T18:00:00Z",
  title: "Tomorrow",
  body: "Two things",
  itemIds: ["form", "payment"],
  date,
};

function selectTargets(items, now = "2026-11-02T09:00:00Z") {
  const schedule = { delivery: "local" as const, notifications: [reminder] };
  return selectLocalNotifications(schedule, items, new Date(now)).map(({ target }) => target);
}

test("a reminder for several items opens their day", () => {
  expect(selectTargets([])).toEqual([{ date }]);
});

test("a reminder with one open item left opens that item", () => {
  expect(selectTargets([buildItem({ id: "form", isDone: true })])).toEqual([{ itemId: "payment", date }]);
});

test("a reminder whose items are all closed is dropped", () => {
  expect(
    selectTargets([buildItem({ id: "form", isCancelled: true }), buildItem({ id: "payment", isDeleted: true })]),
  ).toEqual([]);
});

test("a reminder whose time has passed is dropped", () => {
  expect(selectTargets([], "2026-11-04T18:00:01Z")).toEqual([]);
});
