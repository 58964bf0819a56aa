import { addDays, format } from "date-fns";

export const SAMPLE_LETTER_SIZE = { width: 1240, height: 1754 };

/** The lines of the paper letter that the fake camera sees, with dates in the fortnight after `now`. */
export function buildSampleLines(now: Date): string[] {
  const formatDay = (dayCount: number) => format(addDays(now, dayCount), "EEEE d MMMM");
  return [
    "Oakfield Primary School",
    "Dear parents and carers,",
    `Year 3 will visit the city farm on ${formatDay(17)}.`,
    "Children need wellies and a packed lunch.",
    `Please pay £6 on ParentPay by ${formatDay(9)}.`,
    "Mrs Okafor, Year 3 teacher",
  ];
}

/** Draws `lines` as a sheet of paper on a table. The first line is the letterhead. */
export function drawLetterSvg([letterhead, ...lines]: string[]): string {
  const { width, height } = SAMPLE_LETTER_SIZE;
  const body = lines.map((line, index) => `<text x="170" y="${480 + index * 110}" font-size="34">${line}</text>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="serif" fill="#222">
    <rect width="100%" height="100%" fill="#9c7b56"/>
    <rect x="90" y="110" width="${width - 180}" height="${height - 220}" fill="#fbfaf6"/>
    <text x="170" y="280" font-size="64" font-weight="bold" fill="#1f5f4a">${letterhead}</text>
    <rect x="170" y="320" width="${width - 340}" height="6" fill="#1f5f4a"/>
    ${body.join("")}
  </svg>`;
}
