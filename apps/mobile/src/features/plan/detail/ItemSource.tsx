import type { Evidence } from "@bookbag/api";
import { Button, Card, Inline, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { EvidenceQuotation } from "../item/EvidenceQuotation";

export function ItemSource({ sourceId, evidence }: { sourceId: string; evidence: Evidence | null }) {
  const navigation = useNavigation();
  const highlight = evidence ? { start: evidence.start, end: evidence.end } : undefined;
  return (
    <Section title="From the letter">
      <Card gap="xs">
        {evidence && <EvidenceQuotation evidence={evidence} />}
        <Inline justify="between" canWrap>
          <Button
            label="View source"
            variant="text"
            size="md"
            onPress={() => navigation.navigate("SourceViewer", { sourceId, highlight })}
          />
        </Inline>
      </Card>
    </Section>
  );
}
