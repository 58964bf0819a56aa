import type { Question } from "@bookbag/api";
import { AnswerBubble, QuestionBubble, Quotation, Span, Text } from "@bookbag/ui";
import { Fragment, memo } from "react";

import { formatDateFrom, getRelativeDayName, toLocalDate } from "../../format/dates";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { CitationChips } from "./CitationChips";
import { splitSummary } from "./splitSummary";

/** Memoized, because the screen renders again on each keystroke. */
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
      <CitationChips citations={citations} />
    </AnswerBubble>
  );
}
