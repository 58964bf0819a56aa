import { buildSource, linkMuseumItems } from "@bookbag/dev/src/demo/sources";

import type { Backend, Scenario } from "../scenario";
import { tapInOrder } from "../steps";

const MUSEUM_LETTER = ["Sources", "Year 3 museum visit"];
const PHOTO_LETTER = ["Sources", "Year 3 will visit the city farm"];

function linkItems({ database }: Backend): void {
  database.items = linkMuseumItems(database.items);
}

function expireWithQueuedLetter({ database }: Backend): void {
  if (database.household) Object.assign(database.household, { subscriptionState: "expired", queuedSourceCount: 1 });
  const receivedAt = database.now.toISOString();
  database.sources[0] = buildSource({ id: "queued", status: "queued", subject: "Christmas fair", receivedAt });
}

export const sourceScenarios: Scenario[] = [
  { name: "sources-full", hasNarrowVariant: true, act: tapInOrder("Sources") },
  { name: "sources-empty", arrange: ({ database }) => (database.sources = []), act: tapInOrder("Sources") },
  {
    name: "sources-loading",
    arrange: ({ server }) => server.stallRoute("GET /sources"),
    act: tapInOrder("Sources"),
  },
  {
    name: "sources-error",
    arrange: ({ server }) => server.failRoute("GET /sources"),
    act: tapInOrder("Sources"),
  },
  {
    name: "sources-offline",
    act: async ({ tap, goOffline }) => {
      await tap("Sources", "Add a letter", "Snap a letter", "Take a photo", "Use this page");
      await goOffline();
      await tap("Back");
    },
  },
  { name: "sources-read-only", arrange: expireWithQueuedLetter, act: tapInOrder("Just read my plan", "Sources") },

  { name: "source-viewer-email", hasNarrowVariant: true, arrange: linkItems, act: tapInOrder(...MUSEUM_LETTER) },
  {
    name: "source-viewer-highlight",
    arrange: linkItems,
    act: tapInOrder("Pay £12.50 for museum trip,", "View source"),
  },
  { name: "source-viewer-photo", act: tapInOrder(...PHOTO_LETTER) },
  {
    name: "source-viewer-photo-zoomed",
    act: async ({ tap, page }) => {
      await tap(...PHOTO_LETTER, "View page 1");
      await page.getByRole("img", { name: "Photo of page 1" }).waitFor();
      await page.touchscreen.tap(60, 250);
      await page.touchscreen.tap(60, 250);
    },
  },
  { name: "source-viewer-failed", hasNarrowVariant: true, act: tapInOrder("Sources", "Leo’s autumn report") },
  { name: "source-viewer-no-items", act: tapInOrder("Sources", "Has anyone picked up") },
  {
    name: "source-viewer-delete",
    hasNarrowVariant: true,
    arrange: linkItems,
    act: tapInOrder(...MUSEUM_LETTER, "Delete letter"),
  },
  {
    name: "source-viewer-deleted",
    arrange: ({ server }) => server.failRoute("GET /sources/:id", 404, "not_found"),
    act: tapInOrder(...MUSEUM_LETTER),
  },
  {
    name: "source-viewer-loading",
    arrange: ({ server }) => server.stallRoute("GET /sources/:id"),
    act: tapInOrder(...MUSEUM_LETTER),
  },
  {
    name: "source-viewer-error",
    arrange: ({ server }) => server.failRoute("GET /sources/:id"),
    act: tapInOrder(...MUSEUM_LETTER),
  },
  {
    name: "source-viewer-offline",
    arrange: linkItems,
    act: async ({ tap, goOffline }) => {
      await tap("Sources");
      await goOffline();
      await tap("Year 3 museum visit");
    },
  },
  {
    name: "source-viewer-read-only",
    arrange: expireWithQueuedLetter,
    act: tapInOrder("Just read my plan", "Sources", "Christmas fair"),
  },
  { name: "source-photo-full", hasNarrowVariant: true, act: tapInOrder(...PHOTO_LETTER, "View page 1") },
  {
    name: "source-photo-error",
    arrange: ({ server }) => server.failRoute("GET /sources/:id/files/:fileId"),
    act: tapInOrder(...PHOTO_LETTER, "View page 1"),
  },
];
