import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useServices } from "../services/context";
import { connectLive } from "./liveConnection";
import { useIsOnline, useSyncSession } from "./SyncProvider";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Keeps the cache current while the app is open and online. Called once, while the user has a household. */
export function useLiveUpdates(): void {
  const { openWebSocket } = useServices();
  const { api, queryClient, flushEdits, synchronize } = useSyncSession();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "background");

  useEffect(() => {
    if (!isOnline || isInBackground) return;
    // Some networks block WebSockets, and returning to the app must refresh it there too.
    void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    return connectLive({
      api,
      openWebSocket,
      onReady: synchronize,
      onChanged: (topics) => {
        // A renewed subscription releases the edits that met a 402.
        if (topics.includes("household")) void flushEdits();
        for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
      },
    });
  }, [api, openWebSocket, queryClient, flushEdits, synchronize, isOnline, isInBackground]);
}
