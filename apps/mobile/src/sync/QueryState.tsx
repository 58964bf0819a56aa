import { ApiError } from "@bookbag/api";
import { EmptyState, ErrorState, OfflineState, Skeleton } from "@bookbag/ui";
import type { ReactNode } from "react";

import { useIsOnline } from "./SyncProvider";

/** The part of a TanStack query that decides what a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Replaces the default skeleton. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is some, however old, and otherwise the reason that there is none. */
export function QueryState<Data>({ query, skeleton = <Skeleton />, children }: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  const apiError = query.error instanceof ApiError ? query.error : undefined;

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState />;
  if (!query.error || query.isFetching) return skeleton;
  if (apiError?.status === 404) {
    return (
      <EmptyState icon="search" tone="muted" title="This isn’t here any more" message="Someone may have deleted it." />
    );
  }
  return (
    <ErrorState
      message={apiError?.isNetworkError ? "We couldn’t reach Bookbag. Check your signal and try again." : undefined}
      onRetry={() => void query.refetch()}
    />
  );
}
