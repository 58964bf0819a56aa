import type { Citation } from "@bookbag/api";
import { Chip, ChipGroup, List, ListRow, Sheet } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { formatDateFrom, toLocalDate } from "../../format/dates";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { formatSubject, sourceKinds } from "../sources/describeSource";

/** More chips would push the answer itself off the screen. */
const MAX_CHIP_COUNT = 3;

/** A link to each cited source, which opens at its first cited passage. A sheet holds a long list. */
export function CitationChips({ citations }: { citations: readonly Citation[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useHousehold();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSource({ sourceId, start, end }: Citation): void {
    setIsSheetOpen(false);
    const highlight = start !== null && end !== null ? { start, end } : undefined;
    navigation.navigate("SourceViewer", { sourceId, highlight });
  }

  const links = citations
    .filter(({ sourceId }, index) => citations.findIndex((other) => other.sourceId === sourceId) === index)
    .map((citation) => ({
      sourceId: citation.sourceId,
      icon: sourceKinds[citation.sourceKind].icon,
      title: formatSubject(citation.subject) || sourceKinds[citation.sourceKind].name,
      receivedOn: formatDateFrom(toLocalDate(citation.receivedAt, timeZone), today, "dayMonth"),
      onPress: () => openSource(citation),
    }));
  if (links.length === 0) return null;
  const hasOverflow = links.length > MAX_CHIP_COUNT;

  return (
    <ChipGroup>
      {links
        .slice(0, hasOverflow ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT)
        .map(({ sourceId, icon, title, receivedOn, onPress }) => (
          <Chip
            key={sourceId}
            variant="tint"
            icon={icon}
            label={`${title} · ${receivedOn}`}
            accessibilityLabel={`View source: ${title} · ${receivedOn}`}
            onPress={onPress}
          />
        ))}
      {hasOverflow && (
        <Chip
          variant="inset"
          icon="sources"
          label={`All ${links.length} sources`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} title="Where this came from" onClose={() => setIsSheetOpen(false)}>
        <List>
          {links.map(({ sourceId, receivedOn, ...rowProps }) => (
            <ListRow key={sourceId} {...rowProps} subtitle={receivedOn} />
          ))}
        </List>
      </Sheet>
    </ChipGroup>
  );
}
