import type { Evidence } from "@bookbag/api";
import { Quotation } from "@bookbag/ui";

/** A letter's line breaks are often only where its lines wrapped. */
const collapseWhitespace = (text: string) => text.replace(/\s+/g, " ");

/** The Source viewer's `highlight` parameter for `evidence`. */
export function getHighlight(evidence: Evidence | null): { start: number; end: number } | undefined {
  return evidence ? { start: evidence.start, end: evidence.end } : undefined;
}

export function EvidenceQuotation({ evidence }: { evidence: Evidence }) {
  return (
    <Quotation
      before={collapseWhitespace(evidence.before).trimStart()}
      highlight={collapseWhitespace(evidence.text)}
      after={collapseWhitespace(evidence.after).trimEnd()}
    />
  );
}
