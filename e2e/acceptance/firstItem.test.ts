/** The shortest paths from first launch to an item in the plan. Each tap and each Next key is one step here. */
import { test } from "node:test";

import { format } from "date-fns";

import { generateEmail } from "../support/household";
import { forwardEmail, getDayFromToday, openApp, signInToApi } from "./stack";

const LETTER = `Year 3 disco is on ${format(getDayFromToday(5), "EEEE d MMMM")}.`;

/** 7 taps: 2 to sign in, 2 on the keyboard's Next key, 2 for the year group and 1 to start the trial. */
async function signUp(email) {
  const phone = await openApp(email);
  await phone.typeInFocusedField("Your name", "Sam");
  await phone.page.keyboard.press("Enter");
  await phone.typeInFocusedField("School name", "Oakfield Primary");
  await phone.page.keyboard.press("Enter");
  await phone.typeInFocusedField("First name", "Amy");
  await phone.tap("Year group", "Year 3", "Start 7-day");
  return phone;
}

const waitForDisco = ({ page }) => page.getByRole("button", { name: /disco, Event, Amy/i }).waitFor();

test("a forwarded email is in the plan 8 taps after first launch", async () => {
  const email = generateEmail();
  const phone = await signUp(email);

  await phone.tap("Copy address");
  const api = await signInToApi(email);
  await forwardEmail({ email, api, household: await api.getHousehold() }, LETTER);

  await waitForDisco(phone);
});

test("a snapped letter is in the plan 11 taps after first launch", async () => {
  const phone = await signUp(generateEmail());
  await phone.page.evaluate((line) => (fakeServices.textRecognition.lines = [line]), LETTER);

  await phone.tap("Snap a letter", "Use this page", "Upload", "Plan");

  await waitForDisco(phone);
});
