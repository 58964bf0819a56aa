import type { PlanItem, SourceDetail, SourceFile } from "@bookbag/api";

import { DEMO_NOW } from "./household";
import { buildSampleLines, drawLetterSvg } from "./sampleLetter";

const PHOTO_LINES = buildSampleLines(new Date(DEMO_NOW));

/** The content of every file that the in-memory server returns. */
export const PHOTO_BYTES = new TextEncoder().encode(drawLetterSvg(PHOTO_LINES));

export const MUSEUM_LETTER = `Dear parents and carers,

As part of our topic on Ancient Egypt, Year 3 will visit the City Museum on Friday 13th November. We will leave school at 9am and be back for the usual pick-up at 3.15pm.

The children will tour the Egyptian galleries in small groups, and take part in a workshop where they can handle real objects from the collection. They have been busy preparing questions for the curator.

Children should wear full school uniform and comfortable shoes. Children need a packed lunch (no nuts) and a waterproof coat. If your child has free school meals, the kitchen will provide their lunch.

We ask for a contribution of £12.50 on ParentPay by Friday 6th November to cover the coach and entry. Please speak to the office in confidence if this is difficult.

We would welcome a few more helpers on the day. If you can join us, please let your class teacher know.

Kind regards,
Mrs Okafor`;

/** An email that Sam forwarded and that has been read. */
export function buildSource(overrides: Partial<SourceDetail> = {}): SourceDetail {
  const bodyText = overrides.bodyText ?? MUSEUM_LETTER;
  return {
    id: "museum-letter",
    kind: "email",
    status: "done",
    subject: "Year 3 museum visit",
    preview: bodyText.replace(/\s+/g, " ").slice(0, 160),
    senderAddress: "sam@example.com",
    memberId: "sam",
    originalSender: null,
    originalDate: null,
    schoolId: "oakfield",
    receivedAt: "2026-10-28T16:00:00Z",
    error: null,
    itemCount: 0,
    bodyText,
    files: [],
    items: [],
    ...overrides,
  };
}

export function buildSourceFile(overrides: Partial<SourceFile> = {}): SourceFile {
  const byteCount = PHOTO_BYTES.length;
  return { id: "page-1", name: "Page 1.svg", contentType: "image/svg+xml", byteCount, error: null, ...overrides };
}

/** Makes the museum letter the source of the demo's two museum items. */
export function linkMuseumItems(items: PlanItem[]): PlanItem[] {
  return items.map((item) => {
    if (!item.id.startsWith("museum-")) return item;
    const start = MUSEUM_LETTER.indexOf(item.evidence?.text ?? "");
    const evidence = item.evidence && { ...item.evidence, start, end: start + item.evidence.text.length };
    return { ...item, sourceId: "museum-letter", evidence };
  });
}

/** One source of each kind and status, newest first. */
export function buildDemoSources(): SourceDetail[] {
  const pdf = { contentType: "application/pdf", byteCount: 248_000 };
  return [
    buildSource({
      id: "farm-photo",
      kind: "photo",
      status: "processing",
      subject: null,
      bodyText: PHOTO_LINES.join("\n"),
      receivedAt: "2026-11-02T08:52:00Z",
      files: [buildSourceFile(), buildSourceFile({ id: "page-2" })],
    }),
    buildSource({
      id: "jumper-message",
      kind: "text",
      status: "empty",
      subject: null,
      bodyText: "Has anyone picked up a navy jumper by mistake?",
      memberId: "priya",
      receivedAt: "2026-11-01T19:30:00Z",
    }),
    buildSource({
      id: "report-email",
      status: "failed",
      error: "processing_failed",
      subject: "Leo’s autumn report",
      bodyText: "Please find this term’s report attached.",
      memberId: "priya",
      receivedAt: "2026-10-30T17:10:00Z",
      files: [buildSourceFile({ ...pdf, id: "report", name: "Autumn report.pdf", error: "password_protected" })],
    }),
    buildSource({
      itemCount: 2,
      originalSender: "office@oakfield.example",
      originalDate: "2026-10-27",
      files: [buildSourceFile({ ...pdf, id: "itinerary", name: "Museum itinerary.pdf" })],
    }),
    buildSource({
      id: "riverside-feed",
      kind: "feed",
      subject: null,
      bodyText: "",
      memberId: null,
      schoolId: "riverside",
      itemCount: 24,
      receivedAt: "2026-10-26T06:00:00Z",
    }),
  ];
}
