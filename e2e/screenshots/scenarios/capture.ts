import type { Page } from "playwright-core";

import type { Scenario } from "../scenario";
import { expireSubscription, tapInOrder, tapThenExpire, tapThenGoOffline } from "../steps";

const SNAP = ["Sources", "Add a letter", "Snap a letter"];
const ONE_PAGE = [...SNAP, "Take a photo", "Use this page"];
const PASTE = ["Sources", "Add a letter", "Paste or type"];

async function dragCorner(page: Page, corner: string, deltaX: number, deltaY: number): Promise<void> {
  const handle = page.getByRole("slider", { name: `Crop, ${corner} corner` });
  await handle.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await handle.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await page.mouse.up();
}

const sharePdf: Scenario["configureServices"] = ({ incomingShares }) => {
  const uri = `data:application/pdf;base64,${"A".repeat(320_000)}`;
  incomingShares.receive({ files: [{ uri, name: "November newsletter.pdf", contentType: "application/pdf" }] });
};

export const captureScenarios: Scenario[] = [
  { name: "snap-empty", hasNarrowVariant: true, act: tapInOrder(...SNAP) },
  {
    name: "snap-permission-denied",
    hasNarrowVariant: true,
    configureServices: ({ images }) => void (images.cameraResult = "permission_denied"),
    act: tapInOrder(...SNAP, "Take a photo"),
  },
  {
    name: "snap-crop",
    hasNarrowVariant: true,
    act: async ({ tap, page }) => {
      await tap(...SNAP, "Take a photo");
      await dragCorner(page, "top left", 26, 32);
      await dragCorner(page, "bottom right", -26, -120);
    },
  },
  { name: "snap-rotated", act: tapInOrder(...SNAP, "Take a photo", "Rotate") },
  {
    name: "snap-full",
    hasNarrowVariant: true,
    act: async ({ tap, waitForText }) => {
      await tap(...ONE_PAGE, "Add a page", "Use this page");
      await waitForText("2 pages");
    },
  },
  {
    name: "snap-retake",
    hasNarrowVariant: true,
    configureServices: ({ textRecognition }) => void (textRecognition.lines = ["Oakf d"]),
    act: tapInOrder(...ONE_PAGE, "Upload"),
  },
  {
    name: "snap-uploading",
    arrange: ({ server }) => server.stallRoute("POST /sources"),
    act: tapInOrder(...ONE_PAGE, "Upload"),
  },
  {
    name: "snap-error",
    arrange: ({ server }) => server.failRoute("POST /sources"),
    act: tapInOrder(...ONE_PAGE, "Upload"),
  },
  {
    name: "snap-offline",
    act: async ({ tap, goOffline }) => {
      await tap(...ONE_PAGE);
      await goOffline();
      await tap("Upload");
    },
  },
  { name: "paste-empty", act: tapInOrder(...PASTE) },
  {
    name: "paste-full",
    hasNarrowVariant: true,
    act: async ({ tap, fill }) => {
      await tap(...PASTE);
      await fill(
        "Message",
        "Reminder from Mrs Okafor: Year 3 need a shoebox for Thursday, and it’s the cake sale on Friday.",
      );
    },
  },
  {
    name: "share-pdf",
    hasNarrowVariant: true,
    configureServices: sharePdf,
    act: ({ waitForText }) => waitForText("Ready to upload"),
  },
  { name: "share-pdf-empty", configureServices: sharePdf, act: tapInOrder("Remove November") },
  { name: "share-pdf-offline", configureServices: sharePdf, act: ({ goOffline }) => goOffline() },
  {
    name: "share-pdf-read-only",
    arrange: expireSubscription,
    configureServices: sharePdf,
    act: ({ waitForText }) => waitForText("Ready to upload"),
  },
  { name: "paste-offline", act: tapThenGoOffline(...PASTE) },
  {
    name: "paste-error",
    arrange: ({ server }) => server.failRoute("POST /sources"),
    async act({ tap, fill }) {
      await tap(...PASTE);
      await fill("Message", "Leo swimming kit Thursday");
      await tap("Add to plan");
    },
  },
  { name: "snap-read-only", act: tapThenExpire(...ONE_PAGE) },
];
