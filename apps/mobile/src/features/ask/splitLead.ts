/** A full stop before a capital letter, unless it ends a title or "St." */
const SENTENCE_BOUNDARY = /(?<!\b(?:Mr|Mrs|Ms|Dr|St))\.\s+(?=[A-Z])/;

/** Separates an answer's first sentence, which is shown in bold. A single sentence has no lead. */
export function splitLead(summary: string): { lead: string; rest: string } {
  const leadLength = summary.search(SENTENCE_BOUNDARY) + 1;
  return { lead: summary.slice(0, leadLength), rest: summary.slice(leadLength) };
}
