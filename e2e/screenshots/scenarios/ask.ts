import { buildAnsweredQuestion, buildQuestion } from "@bookbag/dev/src/demo/questions";

import type { Backend, Scenario, ScenarioContext } from "../scenario";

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
  { name: "ask-full", hasNarrowVariant: true, arrange: addHistory, act: ({ tap }) => tap("Ask") },
  { name: "ask-empty", hasNarrowVariant: true, act: ({ tap }) => tap("Ask") },
  { name: "ask-citation", arrange: addHistory, act: ({ tap }) => tap("Ask", "View source") },
  { name: "ask-loading", arrange: ({ server }) => server.stallRoute("GET /questions"), act: ({ tap }) => tap("Ask") },
  { name: "ask-error", arrange: ({ server }) => server.failRoute("GET /questions"), act: ({ tap }) => tap("Ask") },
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
    act: async ({ tap, goOffline }) => {
      await tap("Ask");
      await goOffline();
    },
  },
  {
    name: "ask-read-only",
    arrange: (backend) => {
      addHistory(backend);
      if (backend.database.household) backend.database.household.subscriptionState = "expired";
    },
    act: ({ tap }) => tap("Just read my plan", "Ask"),
  },
];
