import {
  buildDeadlineFields,
  buildEventFields,
  buildEvidence,
  buildItem,
  buildReviewFields,
} from "@bookbag/dev/src/demo/plan";

import type { Backend, Scenario } from "../scenario";
import { expireSubscription, tapInOrder, tapThenGoOffline } from "../steps";

function addOtherQuestions({ database }: Backend): void {
  const disco = { title: "Winter disco", ...buildEventFields("2026-11-12", { startTime: "17:00" }) };
  database.items = [
    buildItem({ id: "disco", ...disco, hasOpenProposal: true }),
    buildItem({
      id: "disco-cancellation",
      ...disco,
      isConfirmed: false,
      proposal: { kind: "cancel", targetItemId: "disco" },
      evidence: buildEvidence("We are sorry to say that ", "the winter disco is cancelled"),
    }),
    buildItem({
      id: "film-night",
      title: "Pyjama film night",
      ...buildEventFields("2026-11-06", { startTime: "15:15" }),
      ...buildReviewFields("unknown_child"),
      evidence: buildEvidence("The younger classes have voted for ", "a film night on Friday 6th November"),
    }),
    buildItem({
      id: "choir",
      title: "Return choir permission slip",
      childIds: [],
      schoolId: null,
      ...buildDeadlineFields("2026-11-09"),
      ...buildReviewFields("unknown_school"),
      evidence: buildEvidence("Please return the slip ", "by Monday 9th November"),
    }),
  ];
}

const BANNER = "Needs review";

export const reviewScenarios: Scenario[] = [
  { name: "review-full", act: tapInOrder(BANNER), hasNarrowVariant: true },
  { name: "review-questions", arrange: addOtherQuestions, act: tapInOrder(BANNER) },
  { name: "review-other-years", act: tapInOrder(BANNER, "Accept", "Move it", "Other year groups") },
  { name: "review-empty", act: tapInOrder(BANNER, "Accept", "Move it", "Discard all") },
  { name: "review-offline", act: tapThenGoOffline(BANNER) },
  { name: "review-read-only", arrange: expireSubscription, act: tapInOrder("Just read my plan", BANNER) },
];
