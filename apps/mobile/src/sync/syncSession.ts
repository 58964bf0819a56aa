/** One user's cache, edit queue and connectivity. It has no dependency on React. */
import type { Api } from "@bookbag/api";
import { persistQueryClientRestore, persistQueryClientSubscribe } from "@tanstack/react-query-persist-client";
import { createStore } from "zustand/vanilla";

import type { NetworkService } from "../services/network";
import type { StorageService } from "../services/storage";
import { getChunkedStorage, type KeyValueStorage } from "./chunkedStorage";
import { createEditQueue } from "./editQueue";
import { createEditSender } from "./editSender";
import type { Operation } from "./operations";
import { planKeys } from "./planCache";
import { createQueryClient, getPersistOptions } from "./queryCache";

const CACHE_KEY_PREFIX = "cache.";
const EDIT_QUEUE_KEY_PREFIX = "editQueue.";

/** For any sign-out, once the session has stopped. */
export function clearCache(storage: StorageService): Promise<void> {
  return getChunkedStorage(storage).removeItem(CACHE_KEY_PREFIX);
}

/** For a voluntary sign-out. After a forced one the queue waits for its user to sign in again. */
export function clearEditQueues(storage: StorageService): Promise<void> {
  return getChunkedStorage(storage).removeItem(EDIT_QUEUE_KEY_PREFIX);
}

/** For a background task, which runs without a session. */
export async function readQueuedOperations(storage: StorageService, userId: string): Promise<Operation[]> {
  const queue = createEditQueue(getChunkedStorage(storage), EDIT_QUEUE_KEY_PREFIX + userId);
  await queue.persist.rehydrate();
  return queue.getState().operations;
}

export interface SyncSessionOptions {
  api: Api;
  network: NetworkService;
  storage: StorageService;
  userId: string;
}

export type SyncSession = Awaited<ReturnType<typeof startSyncSession>>;

/** Resolves once the cache and the queue have been read from storage. It waits for no request. */
export async function startSyncSession({ api, network, storage, userId }: SyncSessionOptions) {
  let isStopped = false;
  const chunkedStorage = getChunkedStorage(storage);
  const sessionStorage: KeyValueStorage = {
    ...chunkedStorage,
    // A throttled write or a late response must not restore what a sign-out has cleared.
    setItem: (key, value) => (isStopped ? Promise.resolve() : chunkedStorage.setItem(key, value)),
  };

  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(planKeys.items, { meta: { persist: false } });
  const persistOptions = getPersistOptions(queryClient, sessionStorage, CACHE_KEY_PREFIX + userId);
  const queue = createEditQueue(sessionStorage, EDIT_QUEUE_KEY_PREFIX + userId);
  // The library removes an unreadable cache before it rejects, and the server has the same data.
  await Promise.allSettled([persistQueryClientRestore(persistOptions), queue.persist.rehydrate()]);

  const connectivity = createStore(() => ({ isOnline: true }));
  const sender = createEditSender({ api, queryClient, queue, getIsOnline: () => connectivity.getState().isOnline });

  /** Sends the queued edits and refetches everything on screen. */
  function synchronize(): void {
    void sender.flush();
    void queryClient.invalidateQueries();
  }

  const unsubscribeFunctions = [
    persistQueryClientSubscribe(persistOptions),
    connectivity.subscribe(({ isOnline }, previous) => isOnline && !previous.isOnline && synchronize()),
    network.subscribe((isOnline) => connectivity.setState({ isOnline })),
  ];
  void sender.flush();

  function stop(): void {
    isStopped = true;
    sender.stop();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { api, queryClient, queue, connectivity, flushEdits: sender.flush, synchronize, stop };
}
