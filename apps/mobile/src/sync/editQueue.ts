import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import type { KeyValueStorage } from "./chunkedStorage";
import type { Operation } from "./operations";

/** Raise this, and add a `migrate` option, when `EditQueueState` changes shape. */
const EDIT_QUEUE_VERSION = 1;

/** An operation that the server will never accept. It is kept until the member dismisses it. */
interface Rejection {
  operation: Operation;
  status: number;
}

export interface EditQueueState {
  /** Oldest first. */
  operations: Operation[];
  rejections: Rejection[];
}

export type EditQueue = ReturnType<typeof createEditQueue>;

/** The queue is empty until `persist.rehydrate()` has resolved. */
export function createEditQueue(storage: KeyValueStorage, storageKey: string) {
  return createStore<EditQueueState>()(
    persist((): EditQueueState => ({ operations: [], rejections: [] }), {
      name: storageKey,
      version: EDIT_QUEUE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export function enqueueOperations(queue: EditQueue, added: Operation[]): void {
  void queue.setState(({ operations }) => ({ operations: [...operations, ...added] }));
}
