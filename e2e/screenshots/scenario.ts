import type { Database } from "@bookbag/dev/src/memory_server/database";
import type { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import type { FakeServices } from "@bookbag/dev/src/services";

import type { Controls } from "../support/controls";

export interface Backend {
  server: MemoryServer;
  database: Database;
}

export interface ScenarioContext extends Backend, Controls {
  /** Waits for pending requests, then cuts the connection. */
  goOffline(): Promise<void>;
}

export interface Scenario {
  /** "screen-state". It names the PNG files. */
  name: string;
  isSignedIn?: boolean;
  /** Also renders at 320 px wide, with long names and the largest text. */
  hasNarrowVariant?: boolean;
  /** Changes the in-memory server before the app starts. */
  arrange?: (backend: Backend) => unknown;
  /** Changes the fakes before the app starts. It runs in the browser, so it cannot use outer variables. */
  configureServices?: (services: FakeServices) => void;
  /** Takes the app from its first screen to the state to capture. */
  act?: (context: ScenarioContext) => Promise<unknown>;
}
