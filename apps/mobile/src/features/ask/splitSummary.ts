/** One line of an answer. `lead` is shown in bold. */
export interface SummaryLine {
  lead: string;
  rest: string;
}

/** A full stop before a capital letter, unless it ends a title or "St." */
const SENTENCE_BOUNDARY = /(?<!\b(?:Mr|Mrs|Ms|Dr|St))\.\s+(?=[A-Z])/;
const LABEL_BOUNDARY = /: /;

/** A list leads each line with the label before its colon. Any other answer leads with its first of several sentences. */
export function splitSummary(summary: string): SummaryLine[] {
  const lines = summary.split("\n");
  const boundary = lines.length > 1 ? LABEL_BOUNDARY : SENTENCE_BOUNDARY;
  return lines.map((line) => {
    const leadLength = line.search(boundary) + 1;
    return { lead: line.slice(0, leadLength), rest: line.slice(leadLength) };
  });
}
