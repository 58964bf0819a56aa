import { buildHousehold } from "@bookbag/dev/src/demo/household";
import { buildDemoItems } from "@bookbag/dev/src/demo/plan";

import { searchItems } from "./searchItems";

test.each([
  ["parents evening", ["parents-evening"]],
  ["PARENTS'", ["parents-evening"]],
  ["non uniform", ["non-uniform"]],
  ["waterproof", ["museum-trip"]],
  ["leo trip", ["ski-trip"]],
  ["riverside club", ["drama-club"]],
  [".*", []],
])("%j finds %j", (searchText, expected) => {
  expect(searchItems(buildDemoItems(), searchText, buildHousehold()).map(({ id }) => id)).toEqual(expected);
});
