import { ApiError, type Api } from "@bookbag/api";
import type { QueryClient } from "@tanstack/react-query";

import { getBackoffDelayMs } from "./backoff";
import type { EditQueue } from "./editQueue";
import type { Operation } from "./operations";
import { planKeys, storeAcceptedOperation } from "./planCache";

/** Statuses that a retry cannot change. Any other failure, 401 and 402 included, keeps the operation. */
const PERMANENT_STATUSES = new Set([400, 403, 404, 409, 413, 422]);

export interface EditSenderOptions {
  api: Api;
  queryClient: QueryClient;
  queue: EditQueue;
  getIsOnline: () => boolean;
}

export interface EditSender {
  /** Sends the queue in order. Resolves when it is empty or a retry has been scheduled. */
  flush: () => Promise<void>;
  stop: () => void;
}

export function createEditSender({ api, queryClient, queue, getIsOnline }: EditSenderOptions): EditSender {
  let activeFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const getNextOperation = () => (isStopped || !getIsOnline() ? undefined : queue.getState().operations[0]);

  /** Returns false when `operation` has to be sent again. */
  async function sendOperation(operation: Operation): Promise<boolean> {
    try {
      const savedItem = await (operation.kind === "create"
        ? api.createItem(operation.body)
        : api.updateItem(operation.item.id, operation.body));
      await storeAcceptedOperation(queryClient, operation, savedItem);
    } catch (error) {
      const status = error instanceof ApiError ? error.status : null;
      if (status === null || !PERMANENT_STATUSES.has(status)) return false;
      void queue.setState(({ rejections }) => ({ rejections: [...rejections, { operation, status }] }));
    }
    void queue.setState(({ operations }) => ({ operations: operations.slice(1) }));
    return true;
  }

  async function sendOperations(): Promise<void> {
    let sentCount = 0;
    for (let operation = getNextOperation(); operation; operation = getNextOperation()) {
      if (!(await sendOperation(operation))) {
        if (!isStopped) retryTimer = setTimeout(() => void flush(), getBackoffDelayMs(failureCount++));
        break;
      }
      failureCount = 0;
      sentCount += 1;
    }
    activeFlush = undefined;
    if (sentCount > 0) void queryClient.invalidateQueries({ queryKey: planKeys.all });
  }

  function flush(): Promise<void> {
    if (!activeFlush && getNextOperation()) {
      clearTimeout(retryTimer);
      activeFlush = sendOperations();
    }
    return activeFlush ?? Promise.resolve();
  }

  return {
    flush,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
