import { Banner, OfflineNotice, ReadOnlyNotice } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useHousehold } from "../features/household/useHousehold";
import { formatCount, formatItemsName } from "../format/text";
import type { QueryResult } from "./QueryState";
import { useIsOnline, useQueuedOperations, useSyncSession } from "./SyncProvider";

export interface StatusNoticesProps {
  query?: QueryResult<unknown>;
  /** What being offline means on this screen. */
  offlineMessage?: string;
}

/** The banners for being offline, out of date, read-only, or having edits that the server refused. */
export function StatusNotices({ query, offlineMessage }: StatusNoticesProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isReadOnly } = useHousehold();
  const pendingCount = useQueuedOperations().length;
  const pendingMessage =
    pendingCount > 0 ? `${formatCount(pendingCount, "change")} saved on this phone, ready to send.` : undefined;
  const isOutOfDate = isOnline && query?.data !== undefined && Boolean(query.error);

  return (
    <>
      <RejectionNotice />
      {!isOnline && <OfflineNotice message={offlineMessage ?? pendingMessage} />}
      {isOutOfDate && (
        <Banner
          icon="refresh"
          tone="default"
          title="Couldn’t check for updates"
          message={pendingMessage}
          actionLabel="Retry"
          onPress={() => void query.refetch()}
        />
      )}
      {isReadOnly && <ReadOnlyNotice onPress={() => navigation.navigate("Paywall")} />}
    </>
  );
}

function RejectionNotice() {
  const { queue } = useSyncSession();
  const rejections = useStore(queue, (state) => state.rejections);
  if (rejections.length === 0) return null;

  const itemsById = new Map(rejections.map(({ operation: { item } }) => [item.id, item]));
  const cause = rejections.every(({ status }) => status === 404)
    ? "It’s no longer in your household’s plan."
    : "A child, school or member may have changed in the meantime. Please try again.";
  return (
    <Banner
      icon="alert"
      tone="danger"
      title={`Couldn’t save ${formatItemsName([...itemsById.values()])}`}
      message={cause}
      actionLabel="OK"
      onPress={() => void queue.setState({ rejections: [] })}
    />
  );
}
