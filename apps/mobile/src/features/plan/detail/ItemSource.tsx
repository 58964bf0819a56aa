import type { Evidence, SourceKind } from "@bookbag/api";
import { Button, Card, Inline, List, ListRow, Section, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatDateFrom, toLocalDate } from "../../../format/dates";
import { useToday } from "../../../sync";
import { useHousehold } from "../../household/useHousehold";
import { describeOrigin } from "../../sources/describeSource";
import { useSourceDetail } from "../../sources/useSourceDetail";
import { EvidenceQuotation, getHighlight } from "../item/EvidenceQuotation";

const TITLES: Record<SourceKind, string> = {
  email: "From the letter",
  photo: "From the letter",
  text: "From the message",
  feed: "From the school calendar",
};

export function ItemSource({ sourceId, evidence }: { sourceId: string; evidence: Evidence | null }) {
  const navigation = useNavigation();
  const { household, timeZone } = useHousehold();
  const today = useToday();
  const source = useSourceDetail(sourceId).data;

  const receivedOn = source && formatDateFrom(toLocalDate(source.receivedAt, timeZone), today, "dayMonth");
  const origin = source ? `${describeOrigin(source, household)} · ${receivedOn}` : undefined;
  const openSource = () => navigation.navigate("SourceViewer", { sourceId, highlight: getHighlight(evidence) });

  if (!evidence) {
    return (
      <List>
        <ListRow icon="sources" title="View source" subtitle={origin} onPress={openSource} />
      </List>
    );
  }
  return (
    <Section title={TITLES[source?.kind ?? "email"]}>
      <Card gap="xs" endsWithTextButton>
        <EvidenceQuotation evidence={evidence} />
        <Inline justify="between" canWrap>
          <Text variant="secondary" tone="muted">
            {origin}
          </Text>
          <Button label="View source" variant="text" size="md" onPress={openSource} />
        </Inline>
      </Card>
    </Section>
  );
}
