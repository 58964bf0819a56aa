import { hasErrorCode, type QuestionHistory } from "@bookbag/api";
import { showToast } from "@bookbag/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { toLocalDate } from "../../format/dates";
import { useApi } from "../../session/context";
import { useIsOnline, usePlan, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { sourceKeys } from "../sources/sourceKeys";
import { suggestQuestions } from "./suggestQuestions";

export const MAX_QUESTION_LENGTH = 500;

/** Under the sources' key, so that a deleted letter's quotations leave the history too. */
const historyKey = [...sourceKeys.all, "questions"];

export type Ask = ReturnType<typeof useAsk>;

export function useAsk() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const today = useToday();
  const { household, timeZone, isReadOnly } = useHousehold();
  const { items } = usePlan();
  const [draft, setDraft] = useState("");
  const query = useQuery({ queryKey: historyKey, queryFn: api.getQuestions });

  const asking = useMutation({
    mutationFn: api.askQuestion,
    onSuccess: (question) => {
      queryClient.setQueryData<QuestionHistory>(
        historyKey,
        (history) =>
          history && {
            questions: [...history.questions.filter(({ id }) => id !== question.id), question],
            remainingToday: history.remainingToday,
          },
        // Only a response from the server may date `remainingToday`.
        { updatedAt: query.dataUpdatedAt },
      );
      AccessibilityInfo.announceForAccessibility(question.answer);
      void query.refetch();
    },
    onError: (error, text) => {
      if (!hasErrorCode(error, "daily_limit_reached")) return;
      queryClient.setQueryData<QuestionHistory>(historyKey, (history) => history && { ...history, remainingToday: 0 });
      setDraft((currentDraft) => currentDraft || text);
    },
  });

  // A count from an earlier day has been reset since.
  const remainingCount = toLocalDate(query.dataUpdatedAt, timeZone) >= today ? query.data?.remainingToday : undefined;
  const canAsk = query.data !== undefined && !isReadOnly && remainingCount !== 0 && !asking.isPending;
  const failure = hasErrorCode(asking.error, "daily_limit_reached") ? null : asking.error;
  const suggestions = useMemo(() => suggestQuestions(items, household, today), [items, household, today]);

  /** Returns whether the question was sent. */
  function sendQuestion(text: string): boolean {
    if (isOnline) asking.mutate(text);
    else showToast({ message: "You’re offline. Ask again when you’re back online.", isError: true });
    return isOnline;
  }

  const isTooLong = draft.trim().length > MAX_QUESTION_LENGTH;
  const canSendDraft = canAsk && draft.trim() !== "" && !isTooLong;
  return {
    query,
    draft,
    setDraft,
    isTooLong,
    canSendDraft,
    remainingCount,
    failure,
    /** The question that is on its way or has failed. */
    unansweredText: asking.isPending || failure ? asking.variables : undefined,
    suggestions: canAsk && isOnline && draft === "" ? suggestions.filter((text) => text !== asking.variables) : [],
    sendQuestion,
    sendDraft() {
      if (canSendDraft && sendQuestion(draft.trim())) setDraft("");
    },
  };
}
