import { buildEventFields, buildItem } from "@bookbag/dev/src/demo/plan";

import { applyOperations, buildUpdate } from "./operations";

const now = new Date("2026-11-02T09:00:00Z");
const applyChanges = (items, item, changes) => applyOperations(items, [buildUpdate(item, changes, "sam", now)]);

test("an edit on a slow clock is stamped later than the item on screen", () => {
  const item = buildItem({ updatedAt: "2026-11-02T10:00:00.000400Z" });

  expect(buildUpdate(item, { title: "Form" }, "sam", now).body.updatedAt).toBe("2026-11-02T10:00:00.001Z");
});

test("a tick records who made it", () => {
  const item = buildItem();

  expect(applyChanges([item], item, { isDone: true })).toMatchObject([{ state: "done", doneBy: "sam" }]);
});

test("an accept does not undo a tick", () => {
  const item = buildItem({ isConfirmed: false, isDone: true });

  expect(applyChanges([item], item, { isConfirmed: true })).toMatchObject([{ state: "done" }]);
});

test("an untouched item keeps its identity", () => {
  const [edited, untouched] = [buildItem(), buildItem({ id: "other" })];

  expect(applyChanges([edited, untouched], edited, { isDone: true })[1]).toBe(untouched);
});

test("undoing a deletion restores an item that has left the cached plan", () => {
  const item = buildItem({ isDeleted: true });

  expect(applyChanges([], item, { isDeleted: false })).toMatchObject([{ id: item.id, isDeleted: false }]);
});

describe("a proposal", () => {
  const target = buildItem({ id: "assembly", ...buildEventFields("2026-11-20"), hasOpenProposal: true });
  const buildProposal = (kind) =>
    buildItem({
      id: "proposal",
      ...buildEventFields("2026-11-27"),
      isConfirmed: false,
      proposal: { kind, targetItemId: target.id },
    });

  test("to move gives its dates to the target when accepted", () => {
    const proposal = buildProposal("move");

    expect(applyChanges([target, proposal], proposal, { isConfirmed: true })).toMatchObject([
      { startAt: proposal.startAt, hasOpenProposal: false },
      { isDeleted: true },
    ]);
  });

  test("to cancel cancels the target when accepted", () => {
    const proposal = buildProposal("cancel");

    expect(applyChanges([target, proposal], proposal, { isConfirmed: true })[0].state).toBe("cancelled");
  });

  test("leaves the target's dates when discarded", () => {
    const proposal = buildProposal("move");

    expect(applyChanges([target, proposal], proposal, { isDeleted: true })[0]).toMatchObject({
      startAt: target.startAt,
      hasOpenProposal: false,
    });
  });
});
