import { hasErrorCode, type SourceDetail, type SourceFile } from "@bookbag/api";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { usePlan } from "../../sync";
import { deleteCachedSource, ensureFileCached, readCachedSource, writeCachedSource } from "./sourceCache";
import { sourceKeys } from "./sourceKeys";

/** Evicted from memory a minute after the screen closes. The persistent copy is a file. */
const fileBackedOptions = { gcTime: 60_000, meta: { persist: false } };

/** The data is null when the source has been deleted. */
export function useSourceDetail(sourceId: string): UseQueryResult<SourceDetail | null> {
  const api = useApi();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const queryKey = sourceKeys.detail(sourceId);

  async function fetchSource({ signal }: { signal: AbortSignal }): Promise<SourceDetail | null> {
    // The offline copy shows at once, and stays if the request fails.
    if (queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, (await readCachedSource(files, sourceId)) ?? undefined, { updatedAt: 0 });
    }
    try {
      const source = await api.getSource(sourceId);
      // A sign-out aborts the query, and has already cleared the cache.
      if (!signal.aborted) await writeCachedSource(files, source);
      return source;
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      deleteCachedSource(files, sourceId);
      return null;
    }
  }
  const query = useQuery({ queryKey, queryFn: fetchSource, staleTime: 0, ...fileBackedOptions });

  // The source embeds its items, and a change to one of them raises no `sources` update.
  const planItems = usePlan().query.data?.items;
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [planItems, refetch]);
  return query;
}

/** The data is the URI of the file's copy on this phone. */
export function useSourceFileUri(sourceId: string, file: SourceFile): UseQueryResult<string | null> {
  const api = useApi();
  const { files } = useServices();
  return useQuery({
    queryKey: sourceKeys.file(file.id),
    queryFn: async () => files.getUri(await ensureFileCached(files, api, sourceId, file)),
    ...fileBackedOptions,
  });
}
