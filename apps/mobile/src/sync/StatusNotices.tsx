import { Banner } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useHousehold } from "../features/household/useHousehold";
import { getOwnerName } from "../features/household/wording";
import { formatDateFrom, toLocalDate } from "../format/dates";
import { formatCount } from "../format/text";
import type { QueryResult } from "./QueryState";
import { RejectionNotice } from "./RejectionNotice";
import { useIsOnline, useQueuedOperations } from "./SyncProvider";
import { useToday } from "./useToday";

export interface StatusNoticesProps {
  query?: QueryResult<unknown> & { dataUpdatedAt: number };
  /** What being offline means on this screen. */
  offlineMessage?: string;
}

const joinSentences = (...sentences: (string | false)[]): string => sentences.filter(Boolean).join(" ");

/** The banners for being offline, out of date, read-only, or having edits that the server refused. */
export function StatusNotices({ query, offlineMessage }: StatusNoticesProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { household, isOwner, isReadOnly, timeZone } = useHousehold();
  const pendingCount = useQueuedOperations().length;
  const pendingChanges = pendingCount > 0 && `${formatCount(pendingCount, "change")} saved on this phone`;
  const updatedDay = query?.dataUpdatedAt ? toLocalDate(query.dataUpdatedAt, timeZone) : today;
  const syncMessage = joinSentences(
    updatedDay < today && `Last updated ${formatDateFrom(updatedDay, today, "short")}.`,
    pendingChanges && `${pendingChanges}, ready to send.`,
  );
  const readOnlyMessage = joinSentences(
    isOwner ? "Subscribe to make changes again." : `Ask ${getOwnerName(household)} to subscribe.`,
    pendingChanges && `${pendingChanges} will then be sent.`,
  );
  const isOutOfDate = isOnline && query?.data !== undefined && Boolean(query.error);

  return (
    <>
      <RejectionNotice />
      {!isOnline && (
        <Banner
          icon="offline"
          tone="default"
          title="You’re offline"
          message={offlineMessage ?? (syncMessage || "Ticks and edits will be sent later.")}
        />
      )}
      {isOutOfDate && (
        <Banner
          icon="refresh"
          tone="default"
          title="Couldn’t check for updates"
          message={syncMessage}
          actionLabel="Retry"
          onPress={() => void query.refetch()}
        />
      )}
      {isReadOnly && (
        <Banner
          icon="lock"
          tone="default"
          title="Your plan is read-only"
          message={readOnlyMessage}
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
    </>
  );
}
