import { ApiError, type ApiErrorCode } from "@bookbag/api";

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";

export type ErrorWording = Partial<Record<ApiErrorCode, string>>;

/** A code that a later server adds gets the default message. */
const messages: Record<ApiErrorCode, string> = {
  address_in_use: "That address belongs to another Bookbag account.",
  already_invited: "You’ve already invited that address. You can send the invite again from Household.",
  already_member: "That person is already in your household.",
  billing_unavailable: "Subscriptions aren’t available just now. Please try again later.",
  daily_limit_reached: "You’ve asked 30 questions today. You can ask more tomorrow.",
  internal_error: "Something went wrong on our side. Please try again.",
  invalid_code: "That code isn’t right or has expired. Check it, or ask for a new one.",
  invalid_identity_token: "We couldn’t confirm that sign-in. Please try again, or use your email.",
  invalid_input: "Something there isn’t quite right. Check what you entered and try again.",
  invalid_invite: "That code doesn’t match an invite to that address. It may have expired, so ask for a new one.",
  invalid_transaction: "We couldn’t confirm that purchase. Try Restore purchases.",
  member_limit_reached: "A household can have up to 5 adults, including invites. Remove one to make room.",
  method_not_allowed: DEFAULT_MESSAGE,
  network_error: "You’re offline, or Bookbag can’t be reached. Check your connection and try again.",
  no_household: "You’re no longer a member of this household.",
  not_found: "That’s no longer there. Someone in your household may have removed it.",
  owner_required: "Only the household’s owner can do that.",
  ownership_transfer_required: "Make someone else the owner first, or delete the household.",
  payload_too_large: "That’s too big to send. The limit is 10 MB.",
  primary_address: "That’s the address you sign in with, so it can’t be removed.",
  rate_limited: "That’s a lot of tries. Please wait a while and try again.",
  school_has_children: "Move or remove the children at this school first.",
  subscription_required: "Your plan is read-only. Subscribe to make changes again.",
  text_too_short: "There isn’t enough text there to read.",
  timeout: "That took too long. Check your connection and try again.",
  transaction_in_use: "That subscription already covers another household.",
  unauthenticated: "Please sign in again.",
  unavailable: "Bookbag isn’t available just now. Please try again in a minute.",
  unsupported_file: "Bookbag can read photos and PDFs, but not that kind of file.",
};

/** `wording` replaces the messages of codes that mean something else on one screen. */
export function getErrorMessage(error: unknown, wording: ErrorWording = {}): string {
  return (error instanceof ApiError && (wording[error.code] ?? messages[error.code])) || DEFAULT_MESSAGE;
}
