import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "./context";
import type { PermissionState } from "./permission";

export interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

/** Read again whenever the app returns to the foreground, which includes returning from the Settings app. */
export function usePermission(serviceName: "push" | "calendar"): Permission {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const { data: state, refetch } = useQuery({
    queryKey: ["permission", serviceName],
    queryFn: () => service.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  });
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  const request = useCallback(async () => {
    const requestedState = await service.requestPermission();
    queryClient.setQueryData(["permission", serviceName], requestedState);
    return requestedState;
  }, [service, serviceName, queryClient]);
  return { state, request };
}
