import { buildAnsweredQuestion, buildPaymentsQuestion, buildQuestion } from "@bookbag/dev/src/demo/questions";

import type { Backend, Scenario, ScenarioContext } from "../scenario";
import { expireSubscription, tapInOrder, tapThenGoOffline } from "../steps";

function addHistory({ database }: Backend): void {
  database.questions = [buildAnsweredQuestion(), buildQuestion()];
}

async function askQuestion({ tap, fill }: ScenarioContext): Promise<void> {
  await tap("Ask");
  await fill("Your question", "How much is the museum trip?");
  await tap("Send");
}

function buildAskingScenario(name: string, arrangeRoute: (server: Backend["server"]) => unknown): Scenario {
  const arrange = (backend: Backend) => {
    addHistory(backend);
    arrangeRoute(backend.server);
  };
  return { name, arrange, act: askQuestion };
}

export const askScenarios: Scenario[] = [
  { name: "ask-full", hasNarrowVariant: true, arrange: addHistory, act: tapInOrder("Ask") },
  { name: "ask-empty", hasNarrowVariant: true, act: tapInOrder("Ask") },
  { name: "ask-citation", arrange: addHistory, act: tapInOrder("Ask", "View source") },
  { name: "ask-loading", arrange: ({ server }) => server.stallRoute("GET /questions"), act: tapInOrder("Ask") },
  { name: "ask-error", arrange: ({ server }) => server.failRoute("GET /questions"), act: tapInOrder("Ask") },
  buildAskingScenario("ask-waiting", (server) => server.stallRoute("POST /ask")),
  buildAskingScenario("ask-failed", (server) => server.failRoute("POST /ask")),
  buildAskingScenario("ask-daily-limit", (server) => server.failRoute("POST /ask", 429, "daily_limit_reached")),
  {
    name: "ask-too-long",
    arrange: addHistory,
    act: async ({ tap, fill }) => {
      await tap("Ask");
      await fill("Your question", "What does Amy need for the trip? ".repeat(16));
    },
  },
  {
    name: "ask-offline",
    arrange: addHistory,
    act: tapThenGoOffline("Ask"),
  },
  {
    name: "ask-read-only",
    arrange: (backend) => {
      addHistory(backend);
      expireSubscription(backend);
    },
    act: tapInOrder("Just read my plan", "Ask"),
  },
  {
    name: "ask-many-sources",
    arrange: ({ database }) => (database.questions = [buildPaymentsQuestion()]),
    act: tapInOrder("Ask"),
  },
  {
    name: "ask-source-list",
    arrange: ({ database }) => (database.questions = [buildPaymentsQuestion()]),
    act: tapInOrder("Ask", "All 4 sources"),
  },
];
