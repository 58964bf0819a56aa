import { useMutation, useQueryClient } from "@tanstack/react-query";

import { showError } from "../../errors/showError";
import { useApi } from "../../session/context";
import { sourceKeys } from "./sourceKeys";

export function useRetrySource(sourceId: string): { retry: () => void; isRetrying: boolean } {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: api.retrySource,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: sourceKeys.all }),
    onError: (error) => showError(error),
  });
  // The list recycles rows, so a pending retry may belong to the row's previous source.
  return { retry: () => mutate(sourceId), isRetrying: isPending && variables === sourceId };
}
