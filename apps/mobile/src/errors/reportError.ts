import { ApiError } from "@bookbag/api";

import type { CrashReportingService } from "../services/crashReporting";

/** Hermes: "    at name (address at index.bundle:1:23)", or "    at name (native)". */
const STACK_FRAME = /^\s+at [\w$.<>? ]+ \((?:native|.+:\d+:\d+)\)$/;

/**
 * Returns the type and the stack frames of `error`. The message is dropped whole, because any
 * library may put a name, an address or a letter's text in it, and no pattern finds them all.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const redacted = new Error(error instanceof ApiError ? error.message : error.name);
  // The stack begins with the message, whose own lines could resemble frames.
  const lines = (error.stack ?? "").split("\n").slice(error.message.split("\n").length);
  redacted.stack = [redacted.message, ...lines.filter((line) => STACK_FRAME.test(line))].join("\n");
  return redacted;
}

export function reportError(crashReporting: CrashReportingService, error: unknown): void {
  crashReporting.recordError(redactError(error));
}
