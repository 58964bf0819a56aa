import type { Rectangle } from "../../services/images";
import type { RecognizedLine } from "../../services/textRecognition";

type FramedLine = Required<RecognizedLine>;

/** Two lines share a row when they overlap by this fraction of the shorter one's height. */
const MIN_ROW_OVERLAP = 0.5;
/** A vertical gap of this many line heights starts a paragraph. */
const MIN_PARAGRAPH_GAP = 0.9;
const CELL_SEPARATOR = " | ";

function getBottom({ top, height }: Rectangle): number {
  return top + height;
}

function isSameRow(left: Rectangle, right: Rectangle): boolean {
  const overlap = Math.min(getBottom(left), getBottom(right)) - Math.max(left.top, right.top);
  // The frames of consecutive lines in a tilted photo overlap vertically too, but not side by side.
  const isBeside = right.left >= left.left + left.width - left.height;
  return isBeside && overlap >= MIN_ROW_OVERLAP * Math.min(left.height, right.height);
}

/** Compares each line with the rightmost cell of a row, so that a row can follow the tilt of the photo. */
function groupIntoRows(lines: FramedLine[]): FramedLine[][] {
  const rows: { cells: FramedLine[]; top: number; lastFrame: Rectangle }[] = [];
  for (const line of [...lines].sort((a, b) => a.frame.left - b.frame.left)) {
    const row = rows.find(({ lastFrame }) => isSameRow(lastFrame, line.frame));
    if (row) {
      row.cells.push(line);
      row.lastFrame = line.frame;
    } else {
      rows.push({ cells: [line], top: line.frame.top, lastFrame: line.frame });
    }
  }
  return rows.sort((a, b) => a.top - b.top).map(({ cells }) => cells);
}

function startsParagraph(row: FramedLine[], previousRow: FramedLine[]): boolean {
  if (row.length > 1 && previousRow.length > 1) return false;
  const previousBottom = Math.max(...previousRow.map(({ frame }) => getBottom(frame)));
  return row.every(({ frame }) => frame.top - previousBottom >= MIN_PARAGRAPH_GAP * frame.height);
}

/** Joins a page's lines in reading order, with each table row on one line. */
export function assembleText(lines: RecognizedLine[]): string {
  if (!lines.every((line): line is FramedLine => line.frame !== undefined)) {
    return lines.map(({ text }) => text).join("\n");
  }
  return groupIntoRows(lines)
    .map((row, index, rows) => {
      const previousRow = rows[index - 1];
      const text = row.map((cell) => cell.text).join(CELL_SEPARATOR);
      return previousRow && startsParagraph(row, previousRow) ? `\n${text}` : text;
    })
    .join("\n");
}
