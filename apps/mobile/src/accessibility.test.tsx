import { buildAnsweredQuestion, buildHousehold, buildInvite, fill, press, renderApp } from "@bookbag/dev/testing";
import { act, isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import path from "node:path";
import { Pressable, Text, TextInput } from "react-native";

/** These host components have a role of their own. */
const INPUT_TYPES = new Set(["TextInput", "RCTSwitch", "AndroidSwitch"]);

function listControls() {
  const isControl = ({ type, props }) =>
    INPUT_TYPES.has(type) || Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction);
  return screen.container.queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element));
}

/** Returns the JSON of each visible control that lacks a role or a label. */
function listUnlabelledControls() {
  const hasRole = ({ type, props }) => INPUT_TYPES.has(type) || Boolean(props.role ?? props.accessibilityRole);
  const hasLabel = ({ props }) => Boolean((props["aria-label"] ?? props.accessibilityLabel)?.trim());
  return listControls()
    .filter((control) => !hasRole(control) || !hasLabel(control))
    .map((control) => control.toJSON());
}

async function requestCode() {
  await press("Continue with email");
  await fill("Email address", "sam@example.com");
  await press("Send me a code");
}

async function openCropStep() {
  await press("Sources", "Add a letter", "Snap a letter", "Take a photo");
  await screen.findByText("Crop the page");
}

async function sharePdf({ services }) {
  await screen.findByRole("tab", { name: "Plan" });
  const file = { uri: "data:application/pdf;base64,AAAA", name: "Newsletter.pdf", contentType: "application/pdf" };
  await act(() => services.incomingShares.receive({ files: [file] }));
}

const signedOut = { isSignedIn: false };
const noHousehold = { database: { household: null } };
const withInvite = { database: { household: buildHousehold({ invites: [buildInvite()] }) } };
const withAnswer = { database: { questions: [buildAnsweredQuestion()] } };
const PAYMENT = "Pay £12.50 for museum trip,";
const PHOTO_LETTER = ["Sources", "Year 3 will visit the city farm"];
const SETTINGS = ["Household", "Settings"];

/** `name` starts with the route. `steps` are labels to press, or a function. `text` shows once the screen is complete. */
const cases = [
  { name: "Welcome", options: signedOut, text: "Continue with Apple" },
  { name: "Email", options: signedOut, steps: ["Continue with email"], text: "What’s your email?" },
  { name: "Code", options: signedOut, steps: requestCode, text: "Check your email" },
  { name: "Setup", options: noHousehold, text: "Set up your household" },
  { name: "Setup with the year group sheet", options: noHousehold, steps: ["Year group"], text: "Reception" },
  { name: "Join", options: noHousehold, steps: ["I have an invite"], text: "Join a household" },
  { name: "Plan", text: "Non-uniform day" },
  { name: "Plan with a search", steps: ["Search"], text: "Non-uniform day" },
  { name: "Plan with the add sheet", steps: ["Add"], text: "Add by hand" },
  { name: "Plan with a toast", steps: [PAYMENT, "Delete"], text: "Undo" },
  { name: "ItemDetail", steps: [PAYMENT], text: "View source" },
  { name: "ItemDetail with the reminder sheet", steps: [PAYMENT, "Remind me"], text: "Same day" },
  { name: "ItemEditor", steps: ["Parents’ evening,", "Edit"], text: "Ends" },
  { name: "ReviewQueue", steps: ["Needs review"], text: "Other year groups" },
  { name: "Payments", steps: ["To pay"], text: /^2 payments/ },
  { name: "Sources", steps: ["Sources"], text: "Retry" },
  { name: "SourceViewer", steps: PHOTO_LETTER, text: "Page 1" },
  { name: "SourceViewer with the delete dialog", steps: ["Sources", "Year 3 museum", "Delete letter"], text: "Cancel" },
  { name: "SourcePhoto", steps: [...PHOTO_LETTER, "View page 1"], text: "Page 1" },
  { name: "SnapLetter at the crop step", steps: openCropStep, text: "Use this page" },
  { name: "SnapLetter", steps: () => openCropStep().then(() => press("Use this page")), text: "Upload" },
  { name: "PasteText", steps: ["Add", "Paste or type"], text: "Message" },
  { name: "SharedDocuments", steps: sharePdf, text: "Ready to upload" },
  { name: "Ask", options: withAnswer, steps: ["Ask"], text: /^Year 3 museum visit ·/ },
  { name: "Household", options: withInvite, steps: ["Household"], text: "Manage subscription" },
  { name: "ForwardingAddress", steps: ["Household", "Forwarding address"], text: "Copy address" },
  { name: "Member", steps: ["Household", "Priya"], text: "Remove from household" },
  { name: "Invite", steps: ["Household", "Invite an adult"], text: "Send invite" },
  { name: "InviteDetail", options: withInvite, steps: ["Household", "jo@example.com"], text: "Share code" },
  { name: "ChildEditor", steps: ["Household", "Amy"], text: "Edit child" },
  { name: "SchoolEditor", steps: ["Household", "Riverside Academy,"], text: "Edit school" },
  { name: "Settings", steps: SETTINGS, text: "Calendar sync" },
  { name: "SendingAddresses", steps: [...SETTINGS, "Forward from"], text: "Send a code" },
  { name: "Paywall", steps: ["Household", "Manage subscription"], text: "Restore purchases" },
];

test.each(cases)("every control has a role and a label on $name", async ({ options, steps = [], text }) => {
  const app = await renderApp(options);

  await (Array.isArray(steps) ? press(...steps) : steps(app));
  await screen.findAllByText(text);

  expect(listControls()).not.toHaveLength(0);
  expect(listUnlabelledControls()).toEqual([]);
});

test("the cases cover every route", () => {
  const navigatorPaths = [
    "navigation/HouseholdNavigator.tsx",
    "navigation/Tabs.tsx",
    "features/auth/AuthNavigator.tsx",
    "features/onboarding/OnboardingNavigator.tsx",
  ];
  const source = navigatorPaths.map((file) => readFileSync(path.join(__dirname, file), "utf8")).join();
  const routes = Array.from(source.matchAll(/\.Screen\s+name="(\w+)"/g), ([, route]) => route);

  expect(new Set(["Tabs", ...cases.map(({ name }) => name.split(" ")[0])])).toEqual(new Set(routes));
});

test.each([
  ["a pressable with no role", <Pressable key="" aria-label="Save" onPress={jest.fn()} />],
  ["a pressable with no label", <Pressable key="" role="button" onPress={jest.fn()} />],
  ["pressable text with no label", <Text key="" onPress={jest.fn()} />],
  ["a text input with no label", <TextInput key="" />],
])("the check finds %s", async (_, control) => {
  await render(control);

  expect(listUnlabelledControls()).toHaveLength(1);
});
