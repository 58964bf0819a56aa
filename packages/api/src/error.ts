import { isAxiosError } from "axios";

import type { ErrorBody, ErrorCode } from "./schema";

/** The server's codes, and two for a call that got no response. */
export type ApiErrorCode = ErrorCode | "network_error" | "timeout";

/** A failed API call. It holds no request or response content, so it is safe to log. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  /** @param status The HTTP status, or null when no response arrived. */
  constructor(
    readonly status: number | null,
    readonly code: ApiErrorCode,
    readonly requestId?: string,
  ) {
    super(`API call failed with code ${code} and status ${status}`);
  }

  get isNetworkError(): boolean {
    return this.status === null;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Maps an axios failure to an `ApiError`, and returns any other `error` unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) return new ApiError(null, error.code === "ETIMEDOUT" ? "timeout" : "network_error");
  const { status, data } = error.response;
  // A proxy's error page has no `code`.
  return new ApiError(status, data?.code ?? "unavailable", data?.requestId);
}
