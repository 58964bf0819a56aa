import {
  AnswerBubble,
  Button,
  ChatLog,
  ChatSkeleton,
  Chip,
  ChipGroup,
  EmptyState,
  Inline,
  LargeTitleHeader,
  QuestionBubble,
  Screen,
  Spinner,
  Stack,
  Text,
} from "@bookbag/ui";

import { getErrorMessage } from "../../errors/messages";
import { QueryState, StatusNotices } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { AskComposer } from "./AskComposer";
import { QuestionHistoryList } from "./QuestionHistoryList";
import { useAsk, type Ask } from "./useAsk";

export function AskScreen() {
  const { isReadOnly } = useHousehold();
  const ask = useAsk();
  const { query, unansweredText, suggestions } = ask;
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<LargeTitleHeader title="Ask" />}
      footer={query.data && !isReadOnly && <AskComposer ask={ask} />}
    >
      <ChatLog>
        <Stack paddingX="xs">
          <Text variant="secondary" tone="muted">
            Answers come only from your school updates.
          </Text>
        </Stack>
        <QueryState query={query} skeleton={<ChatSkeleton />}>
          {({ questions }) => (
            <>
              <QuestionHistoryList questions={questions} />
              {unansweredText ? <UnansweredQuestion ask={ask} text={unansweredText} /> : null}
              {questions.length === 0 && !unansweredText && (
                <EmptyState
                  icon="ask"
                  title="What do you need to know?"
                  message="Ask about trips, kit, payments or dates. Only you see your questions."
                />
              )}
              <StatusNotices query={query} offlineMessage="You can ask again when you’re back online." />
            </>
          )}
        </QueryState>
      </ChatLog>
      {suggestions.length > 0 && (
        <ChipGroup isScrollable>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => ask.sendQuestion(text)} />
          ))}
        </ChipGroup>
      )}
    </Screen>
  );
}

function UnansweredQuestion({ ask, text }: { ask: Ask; text: string }) {
  return (
    <>
      <QuestionBubble text={text} />
      <AnswerBubble>
        {ask.failure ? (
          <Stack gap="sm" align="start">
            <Text tone="danger" isAlert>
              {getErrorMessage(ask.failure)}
            </Text>
            <Button label="Retry" icon="refresh" variant="secondary" size="md" onPress={() => ask.sendQuestion(text)} />
          </Stack>
        ) : (
          <Inline>
            <Spinner />
            <Text tone="muted">Looking through your letters…</Text>
          </Inline>
        )}
      </AnswerBubble>
    </>
  );
}
