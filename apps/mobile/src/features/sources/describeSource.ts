import type { Household, Source, SourceDetail, SourceFile, SourceKind } from "@bookbag/api";
import type { IconName, StatusLabelProps } from "@bookbag/ui";

import { formatCount } from "../../format/text";

export const sourceKinds: Record<SourceKind, { icon: IconName; name: string; verb: string }> = {
  email: { icon: "mail", name: "Email", verb: "Forwarded" },
  photo: { icon: "camera", name: "Paper letter", verb: "Snapped" },
  text: { icon: "text", name: "Message", verb: "Added" },
  feed: { icon: "calendar", name: "School calendar", verb: "Added" },
};

/** A letterhead and its salutation, which would give every letter from one school the same title. */
const LETTER_OPENING = /^.*?\bDear (?:parent|carer|famil|guardian)[^,.]{0,30},\s*/i;

/** What WhatsApp puts before a copied message, such as "[02/11/2026, 14:02]". */
const CHAT_TIMESTAMPS = /\[[\d/., ]*\d:\d\d[\d/.,:apm\s]*\]\s*/gi;

/** What mail apps put before the subject of a forward. */
const FORWARD_PREFIXES = /^(?:\s*fwd?\s*:)+/i;

/** Empty when there is no subject. */
export function formatSubject(subject: string | null): string {
  return (subject ?? "").replace(FORWARD_PREFIXES, "").trim();
}

export function getSourceTitle({ subject, preview, kind }: Source): string {
  const text = kind === "feed" ? "" : preview.replace(CHAT_TIMESTAMPS, "").trim();
  return formatSubject(subject) || text.replace(LETTER_OPENING, "") || text || sourceKinds[kind].name;
}

/** "Forwarded by Sam", or the school's name for its calendar. */
export function describeOrigin({ kind, memberId, schoolId }: Source, { members, schools }: Household): string {
  const { name, verb } = sourceKinds[kind];
  if (kind === "feed") return schools.find(({ id }) => id === schoolId)?.name ?? name;
  const member = members.find(({ id }) => id === memberId);
  return member ? `${verb} by ${member.displayName}` : verb;
}

export function describeStatus({ status, itemCount }: Source, isReadOnly: boolean): StatusLabelProps {
  switch (status) {
    case "queued":
      return isReadOnly
        ? { label: "Waiting for a subscription", icon: "lock", tone: "primary" }
        : { label: "Waiting to be read", icon: "clock", tone: "primary" };
    case "processing":
      return { label: "Reading…", icon: "clock", tone: "primary" };
    case "done":
      return {
        label: itemCount > 0 ? `Done · ${formatCount(itemCount, "item")}` : "Done",
        icon: "check",
        tone: "muted",
      };
    case "empty":
      return { label: "No items found", icon: "info", tone: "muted" };
    case "failed":
      return { label: "Couldn’t be read", icon: "alert", tone: "danger" };
  }
}

export function describeFailure({ files }: SourceDetail): string {
  return files.some(({ error }) => error)
    ? "Its attachment couldn’t be opened. The reason is below."
    : "Something went wrong on our side. Nothing has been lost.";
}

export const fileErrorMessages: Record<NonNullable<SourceFile["error"]>, string> = {
  unsupported: "Not read: Bookbag can’t read this kind of file",
  password_protected: "Not read: it needs a password",
  corrupt: "Not read: the file is damaged",
  timed_out: "Not read: it took too long",
  too_large: "Not read: the file is too large",
  too_many_pages: "Partly read: only the first pages, as it’s very long",
};

export function isImageFile({ contentType, error }: SourceFile): boolean {
  return contentType.startsWith("image/") && error === null;
}
