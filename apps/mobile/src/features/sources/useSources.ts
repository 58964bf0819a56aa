import type { SourcePage } from "@bookbag/api";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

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
