import type { Evidence, Holiday, PlanItem, ReviewReason } from "@bookbag/api";
import { toItemTimes } from "@bookbag/mobile/src/features/plan/item/schedule";
import { getItemState, NEW_ITEM_DEFAULTS } from "@bookbag/mobile/src/sync/operations";

const TIME_ZONE = "Europe/London";

/** A confirmed to-do for Amy, due on the demo's today. `state` is derived from the flags. */
export function buildItem(overrides: Partial<PlanItem> = {}): PlanItem {
  const item: PlanItem = {
    ...NEW_ITEM_DEFAULTS,
    id: "consent-form",
    type: "todo",
    title: "Return flu consent form",
    allDay: true,
    dueAt: "2026-11-02T23:59:00.000Z",
    childIds: ["amy"],
    schoolId: "oakfield",
    updatedAt: "2026-10-28T16:00:00.000Z",
    updatedBy: null,
    ...overrides,
  };
  return { ...item, state: getItemState(item) };
}

/** The fields of an event on `firstDay`. It is all-day unless it has a `startTime`. */
export function buildEventFields(
  firstDay: string,
  rest: { lastDay?: string; startTime?: string; endTime?: string } = {},
) {
  const schedule = { firstDay, lastDay: firstDay, startTime: null, endTime: null, ...rest };
  return { type: "event", dueAt: null, ...toItemTimes("event", schedule, TIME_ZONE) } as const;
}

export function buildDeadlineFields(day: string) {
  const schedule = { firstDay: day, lastDay: day, startTime: null, endTime: null };
  return { type: "deadline", ...toItemTimes("deadline", schedule, TIME_ZONE) } as const;
}

export function buildReviewFields(
  reason: ReviewReason,
  candidateDates: string[] = [],
  audienceLabel: string | null = null,
) {
  return { isConfirmed: false, confidence: 0.6, review: { reason, candidateDates, audienceLabel } };
}

export function buildEvidence(before: string, text: string, after = "."): Evidence {
  return { start: before.length, end: before.length + text.length, before, text, after };
}

const leo = { childIds: ["leo"], schoolId: "riverside" };

/** A confirmed fortnight for Amy and Leo, and a few later dates. */
export function buildDemoItems(): PlanItem[] {
  return [
    buildItem({ isDone: true, doneBy: "priya" }),
    buildItem({ id: "non-uniform", title: "Non-uniform day", ...buildEventFields("2026-11-03"), amountPence: 100 }),
    buildItem({
      id: "parents-evening",
      title: "Parents’ evening",
      ...leo,
      ...buildEventFields("2026-11-03", { startTime: "16:30", endTime: "19:00" }),
      location: "Main hall",
    }),
    buildItem({
      id: "museum-payment",
      title: "Pay £12.50 for museum trip",
      ...buildDeadlineFields("2026-11-06"),
      amountPence: 1250,
      evidence: buildEvidence(
        "We ask for a contribution of ",
        "£12.50 on ParentPay by Friday 6th November",
        " to cover the coach and entry.",
      ),
    }),
    buildItem({
      id: "drama-club",
      title: "Book drama club place",
      ...leo,
      ...buildDeadlineFields("2026-11-06"),
      amountPence: 1100,
    }),
    buildItem({
      id: "museum-trip",
      title: "Museum trip",
      ...buildEventFields("2026-11-13", { startTime: "09:00", endTime: "15:15" }),
      location: "City Museum",
      notes: "Packed lunch (no nuts) and a waterproof coat.",
    }),
    buildItem({
      id: "inset-day",
      title: "INSET day",
      childIds: ["amy", "leo"],
      schoolId: null,
      ...buildEventFields("2026-11-16"),
    }),
    buildItem({ id: "assembly", title: "Class assembly", ...buildEventFields("2026-11-20") }),
    buildItem({
      id: "holidays",
      title: "Christmas holidays",
      ...buildEventFields("2026-12-21", { lastDay: "2027-01-01" }),
    }),
    buildItem({
      id: "ski-trip",
      title: "Ski trip",
      ...leo,
      ...buildEventFields("2027-02-13", { lastDay: "2027-02-19" }),
    }),
  ];
}

/** A doubtful date, a move of the demo's class assembly, and items for other year groups. */
function buildDemoReviewItems(): PlanItem[] {
  const buildOtherYearItem = (id: string, title: string, day: string, audience: string) =>
    buildItem({
      id,
      title,
      childIds: [],
      ...buildEventFields(day),
      ...buildReviewFields("other_year_group", [], audience),
      evidence: buildEvidence(`${audience}: `, title),
    });
  return [
    buildItem({
      id: "field-trip",
      title: "Geography field trip",
      ...leo,
      ...buildEventFields("2026-11-18"),
      ...buildReviewFields("weekday_mismatch", ["2026-11-18", "2026-11-19"]),
      evidence: buildEvidence("Year 8 will visit the coast on ", "Thursday 18th November"),
    }),
    buildItem({
      id: "assembly-move",
      title: "Class assembly",
      ...buildEventFields("2026-11-27", { startTime: "09:15" }),
      isConfirmed: false,
      proposal: { kind: "move", targetItemId: "assembly" },
      evidence: buildEvidence("Our assembly will now be on ", "Friday 27th at 9.15"),
    }),
    buildOtherYearItem("phonics", "Phonics workshop", "2026-11-10", "Year 1"),
    buildOtherYearItem("sats-meeting", "SATs information evening", "2026-11-12", "Year 6"),
    buildOtherYearItem("bikeability", "Bikeability", "2026-11-24", "Year 6"),
  ];
}

/** The demo's items with its review queue. */
export function buildDemoPlan(): PlanItem[] {
  const items = buildDemoItems().map((item) => ({ ...item, hasOpenProposal: item.id === "assembly" }));
  return [...items, ...buildDemoReviewItems()];
}

export const DEMO_HOLIDAYS: Holiday[] = [
  { date: "2026-12-25", name: "Christmas Day" },
  { date: "2026-12-28", name: "Boxing Day (substitute day)" },
];
