import { ApiError } from "@bookbag/api";
import { showToast } from "@bookbag/ui";

import { getErrorMessage } from "./messages";

/** Shows `error` in a toast. Retry is offered unless the server refused the request itself. */
export function showError(error: unknown, onRetry?: () => void): void {
  const status = error instanceof ApiError ? error.status : null;
  const canRetry = status === null || status >= 500;
  showToast({
    message: getErrorMessage(error),
    isError: true,
    action: canRetry && onRetry ? { label: "Retry", onPress: onRetry } : undefined,
  });
}
