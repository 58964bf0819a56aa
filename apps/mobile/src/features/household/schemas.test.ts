import { schoolSchema } from "./schemas";

const parseFeedUrl = (calendarFeedUrl) => schoolSchema.safeParse({ name: "Oakfield", calendarFeedUrl });

test.each([
  ["  ", null],
  [" https://school.example/a.ics?key=1 ", "https://school.example/a.ics?key=1"],
  ["webcal://school.example/a.ics", "https://school.example/a.ics"],
  ["www.school.example/a.ics", "https://www.school.example/a.ics"],
  ["http://localhost:9000/calendar", "http://localhost:9000/calendar"],
])("the calendar link %j is saved as %j", (input, expected) => {
  expect(parseFeedUrl(input).data.calendarFeedUrl).toBe(expected);
});

test.each(["our school calendar", "calendar", "ftp://school.example/a.ics"])(
  "the calendar link %j is refused",
  (input) => {
    expect(parseFeedUrl(input).success).toBe(false);
  },
);
