/** UTF-16 offsets, with `end` exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Paragraph {
  start: number;
  before: string;
  highlighted: string;
  after: string;
}

/** At most 20 lines each, because iOS draws a very tall text view blank. */
const PARAGRAPH_PATTERN = /\S.*(?:\r?\n[ \t]*\S.*){0,19}/g;

/** Splits `text` at blank lines, and each paragraph around its part of `highlight`. */
export function splitParagraphs(text: string, highlight: TextRange = { start: 0, end: 0 }): Paragraph[] {
  return Array.from(text.matchAll(PARAGRAPH_PATTERN), ({ 0: paragraph, index }) => {
    const start = Math.max(highlight.start - index, 0);
    const end = Math.max(highlight.end - index, start);
    return {
      start: index,
      before: paragraph.slice(0, start),
      highlighted: paragraph.slice(start, end),
      after: paragraph.slice(end),
    };
  });
}
