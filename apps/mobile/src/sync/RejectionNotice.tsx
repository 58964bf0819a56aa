import { Banner } from "@bookbag/ui";
import { useStore } from "zustand";

import { formatItemsName } from "../format/text";
import { useSyncSession } from "./SyncProvider";

/** Names the items whose edits the server refused, until the member dismisses it. */
export function RejectionNotice() {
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
