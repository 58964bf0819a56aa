import {
  AgendaHeading,
  Button,
  EmptyState,
  IconButton,
  LargeTitleHeader,
  ListSegment,
  Screen,
  Stack,
  VirtualList,
  type VirtualListRef,
} from "@bookbag/ui";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";

import { QueryState, StatusNotices } from "../../sync";
import { DraftBanners } from "../capture/DraftBanners";
import { useHousehold } from "../household/useHousehold";
import { AddSheet } from "../plan/agenda/AddSheet";
import type { SourceEntry } from "./groupSources";
import { SourceRow } from "./SourceRow";
import { useSources } from "./useSources";

export function SourcesScreen() {
  const { isReadOnly } = useHousehold();
  const { query, entries, loadNextPage } = useSources();
  const [isAddOpen, setIsAddOpen] = useState(false);
  const listRef = useRef<VirtualListRef<SourceEntry>>(null);
  useScrollToTop(listRef);
  const hasEntries = entries.length > 0;

  const addButton = (
    <IconButton
      icon="add"
      label="Add a letter"
      variant="primary"
      isDisabled={isReadOnly}
      onPress={() => setIsAddOpen(true)}
    />
  );
  const notices = (
    <Stack gap="sm">
      <StatusNotices query={query} offlineMessage="New letters will appear when you’re back online." />
      <DraftBanners />
    </Stack>
  );
  const olderButton = query.hasNextPage ? (
    <Button
      label={query.isFetchNextPageError ? "Older letters didn’t load. Retry" : "Show older letters"}
      variant="text"
      isLoading={query.isFetchingNextPage}
      onPress={loadNextPage}
    />
  ) : null;

  return (
    <Screen
      hasTabBar
      header={<LargeTitleHeader title="Sources" actions={addButton} />}
      isScrollable={!hasEntries}
      onRefresh={query.refetch}
    >
      {hasEntries ? (
        <VirtualList
          ref={listRef}
          data={entries}
          keyExtractor={({ source }) => source.id}
          renderItem={({ item }) => <SourceListEntry {...item} />}
          ListHeaderComponent={notices}
          ListFooterComponent={olderButton}
          onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <>
              {notices}
              <NoSources />
            </>
          )}
        </QueryState>
      )}
      <AddSheet isOpen={isAddOpen} onClose={() => setIsAddOpen(false)} />
    </Screen>
  );
}

function SourceListEntry({ source, heading, isLastInGroup }: SourceEntry) {
  return (
    <>
      {heading ? <AgendaHeading title={heading} /> : null}
      <ListSegment isFirst={heading !== null} isLast={isLastInGroup}>
        <SourceRow source={source} />
      </ListSegment>
    </>
  );
}

function NoSources() {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  return (
    <EmptyState
      icon="sources"
      title="No letters yet"
      message="Emails you forward and letters you snap are kept here, with what we found in each."
    >
      <Button
        icon="camera"
        label="Snap a letter"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate("SnapLetter")}
      />
      <Button
        icon="mail"
        label="Forward an email"
        variant="secondary"
        onPress={() => navigation.navigate("ForwardingAddress")}
      />
    </EmptyState>
  );
}
