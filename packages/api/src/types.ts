import type { SourceKind } from "./schema";

export type * from "./schema";

export interface Citation {
  sourceId: string;
  sourceKind: SourceKind;
  subject: string | null;
  receivedAt: string;
  quotation: string | null;
  start: number | null;
  end: number | null;
}
export interface Question {
  id: string;
  text: string;
  answer: string;
  summary: string;
  citedSourceIds: string[];
  citations: Citation[];
  askedAt: string;
}
export interface QuestionHistory {
  questions: Question[];
  remainingToday: number;
}
