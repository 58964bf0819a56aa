import type { SourceDetail } from "@bookbag/api";
import { Banner, List, ListRow, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { formatCount } from "../../format/text";
import { useHousehold } from "../household/useHousehold";
import { PlanItemRow } from "../plan/item/PlanItemRow";
import { describeFailure } from "./describeSource";
import { useCurrentItems } from "./useCurrentItems";
import { useRetrySource } from "./useRetrySource";

/** A term's dates or a school calendar would otherwise push the letter far down. */
const COLLAPSED_ITEM_COUNT = 5;

/** The items found in a source, or why there are none. */
export function SourceItems({ source }: { source: SourceDetail }) {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useCurrentItems(source);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  if (source.status === "queued" || source.status === "processing") {
    return source.status === "queued" && isReadOnly ? (
      <Banner
        icon="clock"
        title="Waiting for a subscription"
        message="We’ve kept this safe, and will read it once your household is subscribed."
      />
    ) : (
      <Banner icon="clock" title="Reading…" message="Its dates and to-dos will appear here in a moment." />
    );
  }
  const emptyTitle = source.status === "failed" ? "Add it yourself" : "No items found";
  return (
    <>
      {source.status === "failed" && <FailureBanner source={source} />}
      <Section
        title={items.length > 0 ? "What we found" : emptyTitle}
        detail={items.length > 0 ? formatCount(items.length, "item") : undefined}
      >
        <List>
          {visibleItems.map((item) => (
            <PlanItemRow key={item.id} item={item} />
          ))}
          {visibleItems.length < items.length && (
            <ListRow
              icon="chevronDown"
              tone="primary"
              title={`Show all ${items.length}`}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {source.kind !== "feed" && (
            <ListRow
              icon="add"
              tone="primary"
              title="Add an item"
              isDisabled={isReadOnly}
              onPress={() => navigation.navigate("ItemEditor", { sourceId: source.id })}
            />
          )}
        </List>
      </Section>
    </>
  );
}

function FailureBanner({ source }: { source: SourceDetail }) {
  const { isReadOnly } = useHousehold();
  const { retry, isRetrying } = useRetrySource(source.id);
  return (
    <Banner
      icon="alert"
      tone="danger"
      title="This couldn’t be read"
      message={describeFailure(source)}
      actionLabel="Retry"
      onPress={isReadOnly || isRetrying ? undefined : retry}
    />
  );
}
