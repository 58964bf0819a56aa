import type { Citation, Question } from "@bookbag/api";
import { AnswerBubble, Chip, ChipGroup, QuestionBubble, Quotation, Span, Text } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { Fragment, memo } from "react";

import { formatDateFrom, getRelativeDayName, toLocalDate } from "../../format/dates";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { formatSubject, sourceKinds } from "../sources/describeSource";
import { splitSummary } from "./splitSummary";

/** Memoised, because the screen renders again on each keystroke. */
export const QuestionHistoryList = memo(function QuestionHistoryList({ questions }: { questions: Question[] }) {
  const today = useToday();
  const { timeZone } = useHousehold();
  const days = questions.map(({ askedAt }) => toLocalDate(askedAt, timeZone));
  return questions.map((question, index) => {
    const day = days[index] ?? today;
    return (
      <Fragment key={question.id}>
        {/* An answer about "tomorrow" misleads unless it shows when it was given. */}
        {day !== (days[index - 1] ?? today) && (
          <Text variant="secondaryStrong" tone="muted" align="center" isHeading>
            {getRelativeDayName(day, today) ?? formatDateFrom(day, today, "long")}
          </Text>
        )}
        <QuestionBubble text={question.text} />
        <Answer question={question} />
      </Fragment>
    );
  });
});

function Answer({ question: { summary, citations } }: { question: Question }) {
  const quotations = new Set(citations.flatMap(({ quotation }) => quotation ?? []));
  // One chip for each source, which opens at its first cited passage.
  const chipCitations = citations.filter(
    ({ sourceId }, index) => citations.findIndex((other) => other.sourceId === sourceId) === index,
  );
  return (
    <AnswerBubble>
      {splitSummary(summary).map(({ lead, rest }, index) => (
        <Text key={index} tone={citations.length > 0 ? "default" : "muted"} isSelectable>
          {lead ? <Span isStrong>{lead}</Span> : null}
          {rest}
        </Text>
      ))}
      {[...quotations].map((quotation) => (
        <Quotation key={quotation} before={quotation} />
      ))}
      {chipCitations.length > 0 && (
        <ChipGroup>
          {chipCitations.map((citation) => (
            <CitationChip key={citation.sourceId} citation={citation} />
          ))}
        </ChipGroup>
      )}
    </AnswerBubble>
  );
}

function CitationChip({ citation: { sourceId, sourceKind, subject, receivedAt, start, end } }: { citation: Citation }) {
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useHousehold();
  const { icon, name } = sourceKinds[sourceKind];
  const label = `${formatSubject(subject) || name} · ${formatDateFrom(toLocalDate(receivedAt, timeZone), today, "dayMonth")}`;
  const highlight = start !== null && end !== null ? { start, end } : undefined;
  return (
    <Chip
      variant="tint"
      icon={icon}
      label={label}
      accessibilityLabel={`View source: ${label}`}
      onPress={() => navigation.navigate("SourceViewer", { sourceId, highlight })}
    />
  );
}
