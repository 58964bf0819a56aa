import { buildSource } from "@bookbag/dev/src/demo/sources";

import { getSourceTitle } from "./describeSource";

test.each([
  { kind: "email", subject: "Harvest festival", preview: "Dear parents, tins please", expected: "Harvest festival" },
  {
    kind: "photo",
    subject: null,
    preview: "Oakfield School Dear parents and carers, Year 3 trip",
    expected: "Year 3 trip",
  },
  { kind: "photo", subject: null, preview: "Oakfield School Dear parents,", expected: "Oakfield School Dear parents," },
  {
    kind: "text",
    subject: null,
    preview: "Cake sale Friday. Oh dear me, I forgot",
    expected: "Cake sale Friday. Oh dear me, I forgot",
  },
  { kind: "email", subject: "Fwd: FW: Sports day", preview: "", expected: "Sports day" },
  { kind: "email", subject: "Fwd:", preview: "Tins please", expected: "Tins please" },
  { kind: "text", subject: null, preview: "[02/11/2026, 14:02] Kate: PE kit", expected: "Kate: PE kit" },
  { kind: "feed", subject: null, preview: "INSET day 16 November", expected: "School calendar" },
  { kind: "email", subject: " ", preview: "", expected: "Email" },
] as const)("a $kind source is titled $expected", ({ expected, ...fields }) => {
  expect(getSourceTitle(buildSource(fields))).toBe(expected);
});
