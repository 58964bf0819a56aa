import { App } from "@bookbag/mobile/src/App";
import { writeStoredSession } from "@bookbag/mobile/src/session/storedSession";
import { jest } from "@jest/globals";
import { render, screen, userEvent } from "@testing-library/react-native";

import { buildDatabase } from "./src/demo";
import type { Database } from "./src/memory_server/database";
import { MemoryServer } from "./src/memory_server/server";
import { createHttpAdapter, openMemorySocket } from "./src/memory_server/transport";
import { createFakeServices, type FakeServices } from "./src/services";

export * from "./src/demo/household";
export * from "./src/demo/questions";
export * from "./src/demo/sources";
export { EMAIL_CODE } from "./src/memory_server/routes/account";

export interface TestEnvironment {
  server: MemoryServer;
  database: Database;
  services: FakeServices;
}

export interface RenderAppOptions {
  /** Replaces parts of the demo data. */
  database?: Partial<Database>;
  isSignedIn?: boolean;
  /** Changes the server or the fakes before the app starts. */
  arrange?: (environment: TestEnvironment) => unknown;
}

/** The fakes, connected to a new in-memory server. */
export async function createTestEnvironment(options: RenderAppOptions = {}): Promise<TestEnvironment> {
  const database = buildDatabase(options.database);
  const server = new MemoryServer(database);
  const services: FakeServices = createFakeServices({
    apiUrl: "https://api.bookbag.example",
    httpAdapter: createHttpAdapter(server, () => services.network.isOnline),
    openWebSocket: () => openMemorySocket(server),
    clock: { now: () => database.now },
  });
  if (options.isSignedIn ?? true) {
    await writeStoredSession(services.secureStorage, { userId: database.account.userId, refreshToken: "stored" });
  }
  await options.arrange?.({ server, database, services });
  return { server, database, services };
}

/** Renders the whole app, signed in to the demo household unless `options` says otherwise. */
export async function renderApp(options: RenderAppOptions = {}) {
  // The query cache, the lists and the navigators update from timers. Fake ones fire only while a test waits, in act().
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const environment = await createTestEnvironment(options);
  const view = await render(<App services={environment.services} />);

  /** Simulates closing the app and opening it again: only what was stored survives. */
  const relaunch = () => view.rerender(<App key={Math.random()} services={{ ...environment.services }} />);

  return { ...environment, user: userEvent.setup(), relaunch };
}

/** Presses, in turn, the last visible control whose label starts with each of `labels`, waiting for each to appear. */
export async function press(...labels: string[]): Promise<void> {
  for (const label of labels) {
    const name = new RegExp(`^${label.replace(/[^\w\s’]/g, "\\$&")}`);
    const controls = await screen.findAllByRole(/^(button|tab|radio|checkbox)$/, { name });
    await userEvent.press(controls.at(-1)!);
  }
}

/** Replaces the text of the last visible field labelled `label`. */
export async function fill(label: string, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(fields.at(-1)!, text);
}

/** Waits for the one visible button named `name`. */
export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}
