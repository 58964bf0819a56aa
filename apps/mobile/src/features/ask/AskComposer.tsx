import { Banner, IconButton, Inline, Stack, Text, TextField } from "@bookbag/ui";

import { formatCount } from "../../format/text";
import { MAX_QUESTION_LENGTH, type Ask } from "./useAsk";

/** Each limit is mentioned only when it is near. */
const LENGTH_NOTICE_THRESHOLD = 50;
const COUNT_NOTICE_THRESHOLD = 5;

function getLimitNotice({ draft, remainingCount }: Ask): string | undefined {
  const remainingLength = MAX_QUESTION_LENGTH - draft.trim().length;
  if (remainingLength < 0)
    return `${formatCount(-remainingLength, "character")} over the limit of ${MAX_QUESTION_LENGTH}`;
  if (remainingLength <= LENGTH_NOTICE_THRESHOLD) return `${formatCount(remainingLength, "character")} left`;
  if (remainingCount && remainingCount <= COUNT_NOTICE_THRESHOLD)
    return `${formatCount(remainingCount, "question")} left today`;
  return undefined;
}

export function AskComposer({ ask }: { ask: Ask }) {
  if (ask.remainingCount === 0) {
    return (
      <Banner
        icon="clock"
        title="That’s your 30 questions for today"
        message="You can ask more tomorrow. Your plan and letters are all still here."
      />
    );
  }
  const limitNotice = getLimitNotice(ask);
  return (
    <>
      {limitNotice ? (
        <Text variant="secondary" tone={ask.isTooLong ? "danger" : "muted"} align="center" isAlert={ask.isTooLong}>
          {limitNotice}
        </Text>
      ) : null}
      <Inline align="end">
        <Stack isFlexible>
          <TextField
            label="Your question"
            isLabelHidden
            variant="pill"
            placeholder="Ask about school…"
            multiline
            returnKeyType="send"
            submitBehavior="submit"
            value={ask.draft}
            onChangeText={ask.setDraft}
            onSubmitEditing={ask.sendDraft}
          />
        </Stack>
        <IconButton icon="send" label="Send" variant="primary" isDisabled={!ask.canSendDraft} onPress={ask.sendDraft} />
      </Inline>
    </>
  );
}
