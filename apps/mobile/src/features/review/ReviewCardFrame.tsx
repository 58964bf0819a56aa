import type { PlanItem } from "@bookbag/api";
import { Button, ButtonRow, Card, IconButton, Inline, Stack, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useHousehold } from "../household/useHousehold";
import { DetailSpans } from "../plan/item/DetailSpans";
import { EvidenceQuotation, getHighlight } from "../plan/item/EvidenceQuotation";
import { getItemChildren, getSchoolLabel } from "../plan/item/itemDetails";

export interface ReviewCardFrameProps {
  item: PlanItem;
  title: string;
  /** The question and its answers. */
  children: ReactNode;
  discardLabel?: string;
  acceptLabel: string;
  canAccept?: boolean;
  onDiscard: () => void;
  onEdit?: () => void;
  onAccept: () => void;
}

/** What every review card shares: whose item it is, its source, the quotation and the three buttons. */
export function ReviewCardFrame({
  item,
  title,
  children,
  discardLabel = "Discard",
  canAccept = true,
  ...props
}: ReviewCardFrameProps) {
  const navigation = useNavigation();
  const { sourceId, evidence } = item;
  const { household, isReadOnly } = useHousehold();
  const itemChildren = getItemChildren(item, household);
  const school = getSchoolLabel(item.schoolId, household);
  const getButtonProps = (label: string) => ({ label, accessibilityLabel: `${label}: ${title}`, size: "md" as const });

  return (
    <Card>
      <Inline>
        <Stack gap="none" isFlexible>
          {(itemChildren.length > 0 || school) && (
            <Text variant="secondary" tone="muted">
              <DetailSpans itemChildren={itemChildren} details={school ? [{ text: school }] : []} />
            </Text>
          )}
          <Text variant="title">{title}</Text>
        </Stack>
        {sourceId && (
          <IconButton
            icon="file"
            variant="plain"
            label={`View source: ${title}`}
            onPress={() => navigation.navigate("SourceViewer", { sourceId, highlight: getHighlight(evidence) })}
          />
        )}
      </Inline>
      {evidence && <EvidenceQuotation evidence={evidence} />}
      {children}
      <ButtonRow>
        <Button
          {...getButtonProps(discardLabel)}
          variant="secondary"
          isDisabled={isReadOnly}
          onPress={props.onDiscard}
        />
        {props.onEdit && (
          <Button {...getButtonProps("Edit")} variant="secondary" isDisabled={isReadOnly} onPress={props.onEdit} />
        )}
        <Button {...getButtonProps(props.acceptLabel)} isDisabled={isReadOnly || !canAccept} onPress={props.onAccept} />
      </ButtonRow>
    </Card>
  );
}
