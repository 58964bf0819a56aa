import type { SourcePage } from "@bookbag/api";
import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { showError } from "../../errors/showError";
import { useApi } from "../../session/context";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { groupSources } from "./groupSources";
import { sourceKeys } from "./sourceKeys";

export function useSourcesQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: sourceKeys.list,
    queryFn: ({ pageParam }) => api.listSources(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page: SourcePage) => page.nextCursor,
  });
}

export function useSources() {
  const query = useSourcesQuery();
  const today = useToday();
  const { timeZone } = useHousehold();
  const entries = useMemo(
    () => groupSources(query.data?.pages.flatMap(({ sources }) => sources) ?? [], today, timeZone),
    [query.data, today, timeZone],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return { query, entries, loadNextPage };
}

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
