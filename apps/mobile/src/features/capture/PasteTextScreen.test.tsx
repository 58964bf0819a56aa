import { findButton, renderApp } from "@bookbag/dev/testing";
import { screen } from "@testing-library/react-native";

async function openPasteText() {
  const app = await renderApp({ database: { sources: [] } });
  await app.user.press(await screen.findByRole("tab", { name: "Sources" }));
  await app.user.press(await findButton("Add a letter"));
  await app.user.press(await findButton(/^Paste or type/));
  return { ...app, field: await screen.findByLabelText("Message") };
}

test("a typed message becomes a text source", async () => {
  const { user, field, database } = await openPasteText();

  await user.paste(field, " Leo swimming kit Thursday\n");
  await user.press(await findButton("Add to plan"));

  await screen.findByText("Reading…");
  expect(database.sources).toMatchObject([{ kind: "text", bodyText: "Leo swimming kit Thursday" }]);
});

test("Paste adds the clipboard after what was typed", async () => {
  const { user, field, services } = await openPasteText();
  services.sharing.copiedText = "Cake sale on Friday";

  await user.paste(field, "For Amy");
  await user.press(await findButton("Paste"));

  expect(await screen.findByDisplayValue("For Amy\n\nCake sale on Friday")).toBeVisible();
});

test("a blank message cannot be sent", async () => {
  const { user, field } = await openPasteText();

  await user.paste(field, "  \n");

  expect(await findButton("Add to plan")).toBeDisabled();
});

test("a message over the length limit is refused beside the field", async () => {
  const { user, field } = await openPasteText();

  await user.paste(field, "a".repeat(100_001));

  expect(await screen.findByText(/^That’s too long/)).toBeVisible();
  expect(await findButton("Add to plan")).toBeDisabled();
});

test("an unsent message is kept when the screen is left", async () => {
  const { user, field } = await openPasteText();
  await user.paste(field, "Cake sale on Friday");

  await user.press(await findButton("Back"));
  await user.press(await findButton("1 message not sent yet"));

  expect(await screen.findByDisplayValue("Cake sale on Friday")).toBeVisible();
});
