/** Serves the browser preview and opens it as a phone would show it. */
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { chromium, type Browser, type BrowserContextOptions, type Page } from "playwright-core";
import sirv from "sirv";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export function buildPreview(): void {
  execFileSync("npm", ["run", "--silent", "build:web", "--workspace", "dev"], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
  });
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, "dev/dist/web"))).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => void server.close() };
}

export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  // A phone's requests are not subject to CORS.
  return chromium.launch({ executablePath, args: ["--disable-web-security"] });
}

/** Opens a page with its own storage, a touch screen and a phone's safe areas. */
export async function openPhonePage(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    reducedMotion: "reduce",
    ...options,
  });
  // tsx wraps named functions in `__name`, which a function passed to `page.evaluate` then calls in the browser.
  await context.addInitScript("globalThis.__name = (value) => value");
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
  return page;
}
