import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, screen } from "@testing-library/react-native";

const buildFile = (name, contentType) => ({ uri: `data:${contentType};base64,AAAA`, name, contentType });

async function receiveShare(share) {
  const app = await renderApp({ database: { sources: [] } });
  await screen.findByRole("tab", { name: "Plan" });
  await act(() => app.services.incomingShares.receive(share));
  return app;
}

test("shared text opens in Paste or type", async () => {
  await receiveShare({ texts: ["Cake sale on Friday"] });

  expect(await screen.findByDisplayValue("Cake sale on Friday")).toBeVisible();
});

test("a share that launched the app opens once the plan has loaded", async () => {
  await renderApp({ arrange: ({ services }) => services.incomingShares.receive({ texts: ["Cake sale on Friday"] }) });

  expect(await screen.findByDisplayValue("Cake sale on Friday")).toBeVisible();
});

test("a shared image opens at the crop step", async () => {
  await receiveShare({ files: [buildFile("IMG_1.heic", "image/heic")] });

  expect(await findButton("Use this page")).toBeVisible();
});

test("a shared PDF is uploaded with no text, for the server to read", async () => {
  const { user, server } = await receiveShare({ files: [buildFile("Newsletter.pdf", "application/pdf")] });

  await user.press(await findButton("Upload"));

  await screen.findByText("Reading…");
  const [form] = server.getRequestBodies("POST /sources");
  expect([form.getAll("text").length, form.getAll("file").length]).toEqual([0, 1]);
});

test("an unsupported file is named in the refusal", async () => {
  await receiveShare({ files: [buildFile("Play.mov", "video/quicktime")] });

  expect(await screen.findByText(/^“Play.mov” isn’t a photo or a PDF/)).toBeOnTheScreen();
});

test("images beyond the page limit are reported", async () => {
  await receiveShare({ files: Array.from({ length: 11 }, () => buildFile("page.jpg", "image/jpeg")) });

  expect(await screen.findByText(/^Only 10 fit in one letter/)).toBeOnTheScreen();
});
