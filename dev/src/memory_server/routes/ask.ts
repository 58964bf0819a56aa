import type { Question, QuestionHistory } from "@bookbag/api";

import { buildQuestion } from "../../demo/questions";
import type { RouteContext, Routes } from "../route";

const DAILY_LIMIT = 30;

export const askRoutes: Routes = {
  "GET /questions": ({ database: { questions } }): QuestionHistory => ({
    questions,
    remainingToday: Math.max(DAILY_LIMIT - questions.length, 0),
  }),

  /** Finds no answer. A test that needs one overrides the route. */
  "POST /ask": ({ database, body }: RouteContext<{ text: string }>): Question => {
    const id = `question-${database.questions.length + 1}`;
    const question = buildQuestion({ id, text: body.text, askedAt: database.now.toISOString() });
    database.questions.push(question);
    return question;
  },
};
