/** The cache of server state, and its copy in storage. */
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import type { KeyValueStorage } from "./chunkedStorage";

/** Raise this when a cached response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = "1";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request made offline fails at once instead of pausing. Reconnecting refetches everything.
      queries: { networkMode: "always", retry: false, staleTime: 30_000, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** A failed refetch leaves an error beside the last data. Only the data outlives the launch. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export function getPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  key: string,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key, serialize }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}
