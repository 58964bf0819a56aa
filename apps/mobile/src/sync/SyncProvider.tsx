import { showToast } from "@bookbag/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { createRequiredContext } from "../createRequiredContext";
import { useServices } from "../services/context";
import { useApi } from "../session/context";
import type { Operation } from "./operations";
import { startSyncSession, type SyncSession } from "./syncSession";

const [SyncContext, useSyncSession] = createRequiredContext<SyncSession>("SyncContext");

export { useSyncSession };

export interface SyncProviderProps {
  /** Also give it as the `key`, so that no frame shows another user's data. */
  userId: string;
  children: ReactNode;
}

/** Renders `children` once the user's cache and edit queue have been read from storage. */
export function SyncProvider({ userId, children }: SyncProviderProps) {
  const api = useApi();
  const { network, storage } = useServices();
  const [session, setSession] = useState<SyncSession | null>(null);

  useEffect(() => {
    const startingSession = startSyncSession({ api, network, storage, userId });
    void startingSession.then(setSession);
    return () =>
      void startingSession.then(({ stop, queryClient }) => {
        stop();
        // Frees the user's data, and cancels the timers of queries that have a finite `gcTime`.
        queryClient.clear();
      });
  }, [api, network, storage, userId]);

  // `RejectionNotice` may be scrolled out of view.
  useEffect(
    () =>
      session?.queue.subscribe(({ rejections }, previous) => {
        if (rejections.length > previous.rejections.length)
          showToast({ message: "A change couldn’t be saved", isError: true });
      }),
    [session],
  );

  if (!session) return null;
  return (
    <SyncContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SyncContext>
  );
}

export function useIsOnline(): boolean {
  return useStore(useSyncSession().connectivity, ({ isOnline }) => isOnline);
}

export function useQueuedOperations(): Operation[] {
  return useStore(useSyncSession().queue, ({ operations }) => operations);
}
