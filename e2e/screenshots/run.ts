/**
 * Renders every screen and state to screenshots/.
 * Usage: npm run screenshots -- [--skip-build] [PART_OF_NAME...]
 */
import { parseArgs } from "node:util";

import { buildPreview, launchBrowser, servePreview } from "../support/browser";
import { captureScenario, OUTPUT_DIRECTORY } from "./capture";
import { scenarios } from "./scenarios";

async function main(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    options: { "skip-build": { type: "boolean" } },
    allowPositionals: true,
  });
  const selected = scenarios.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (selected.length === 0) throw new Error(`No scenario name contains ${filters.join(" or ")}`);

  if (!values["skip-build"]) buildPreview();
  const browser = await launchBrowser();
  const preview = await servePreview();
  for (const scenario of selected) {
    try {
      await captureScenario(browser, preview.url, scenario, false);
      if (scenario.hasNarrowVariant) await captureScenario(browser, preview.url, scenario, true);
      console.log(`ok     ${scenario.name}`);
    } catch (error) {
      console.error(`FAILED ${scenario.name}: ${error}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  preview.close();
  console.log(`Pictures are in ${OUTPUT_DIRECTORY}`);
}

void main();
