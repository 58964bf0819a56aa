import path from "node:path";

import { buildDatabase } from "@bookbag/dev/src/demo";
import { lengthenNames } from "@bookbag/dev/src/demo/household";
import { MemoryServer } from "@bookbag/dev/src/memory_server/server";
import { writeStoredSession } from "@bookbag/mobile/src/session/storedSession";
import type { Browser, Page } from "playwright-core";

import { openPhonePage, ROOT_DIRECTORY } from "../support/browser";
import { createControls } from "../support/controls";
import { API_URL, connectMemoryServer } from "./connectMemoryServer";
import type { Backend, Scenario, ScenarioContext } from "./scenario";

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

const SETTLE_MS = 500;

function createContext(page: Page, backend: Backend, disconnect: () => void): ScenarioContext {
  return {
    ...backend,
    ...createControls(page),
    async goOffline() {
      await page.waitForTimeout(SETTLE_MS);
      disconnect();
      await page.evaluate(() => dispatchEvent(new Event("offline")));
    },
  };
}

function storeSession(page: Page, userId: string): Promise<void> {
  const setItem = async (key: string, value: string) =>
    void (await page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), { key, value }));
  return writeStoredSession({ setItem }, { userId, refreshToken: "stored" });
}

/** Writes the light and the dark picture of `scenario`, or its narrow one. */
export async function captureScenario(browser: Browser, previewUrl: string, scenario: Scenario, isNarrow: boolean) {
  const database = buildDatabase();
  const backend = { database, server: new MemoryServer(database) };
  await scenario.arrange?.(backend);
  if (isNarrow && database.household) lengthenNames(database.household);

  const page = await openPhonePage(browser, {
    deviceScaleFactor: 2,
    ...(isNarrow && { viewport: { width: 320, height: 844 } }),
  });
  const pageErrors: Error[] = [];
  let isOnline = true;
  const savePicture = async (variant: string) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scenario.name}.${variant}.png`) });
  };

  try {
    page.on("pageerror", (error) => pageErrors.push(error));
    page.setDefaultTimeout(20_000);
    await connectMemoryServer(page, backend.server, () => isOnline);
    await page.clock.setSystemTime(database.now);
    if (scenario.isSignedIn ?? true) await storeSession(page, database.account.userId);
    await page.addInitScript(`globalThis.configureFakeServices = ${scenario.configureServices}`);
    await page.goto(`${previewUrl}/?api=${API_URL}${isNarrow ? "&fontScale=2" : ""}`);
    await page.getByRole("heading").or(page.getByRole("progressbar")).first().waitFor();
    await scenario.act?.(createContext(page, backend, () => (isOnline = false)));

    await savePicture(isNarrow ? "narrow" : "light");
    if (!isNarrow) {
      await page.emulateMedia({ colorScheme: "dark" });
      await savePicture("dark");
    }
    if (pageErrors[0]) throw pageErrors[0];
  } catch (error) {
    await savePicture("failed");
    throw pageErrors[0] ?? error;
  } finally {
    await page.context().close();
  }
}
