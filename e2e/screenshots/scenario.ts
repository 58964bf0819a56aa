import type { Database } from "@bookbag/dev/src/memory_server/database";
import type { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import type { FakeServices } from "@bookbag/dev/src/services";
import type { Page } from "playwright-core";

export interface Backend {
  server: MemoryServer;
  database: Database;
}

export interface ScenarioContext extends Backend {
  page: Page;
  /** Taps, in turn, the visible control whose label starts with each of `labels`. */
  tap(...labels: (string | RegExp)[]): Promise<void>;
  /** Scrolls the screen until `text` is in its middle, or as near as it goes. */
  scrollTo(text: string | RegExp): Promise<void>;
  /** Types into the visible field labelled `label`. */
  fill(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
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
