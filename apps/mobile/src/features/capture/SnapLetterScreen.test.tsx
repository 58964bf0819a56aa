import { findButton, renderApp } from "@bookbag/dev/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

async function press(user, name) {
  await user.press(await screen.findByRole("button", { name, disabled: false, busy: false }));
}

async function openSnapLetter(arrange?) {
  const app = await renderApp({ database: { sources: [] }, arrange });
  await app.user.press(await screen.findByRole("tab", { name: "Sources" }));
  await press(app.user, "Snap a letter");
  return app;
}

async function snapOnePage(arrange?) {
  const app = await openSnapLetter(arrange);
  await press(app.user, "Take a photo");
  await press(app.user, "Use this page");
  await findButton("Upload");
  return app;
}

const blurPhoto = ({ services }) => (services.textRecognition.lines = ["De r par", "tr p  F i"]);

test("acceptance check 4: uploading a blurred photo asks for a retake and uploads nothing", async () => {
  const { user, server } = await snapOnePage(blurPhoto);

  await press(user, "Upload");

  expect(await screen.findByText("Please retake the photo")).toBeVisible();
  expect(server.getRequestBodies("POST /sources")).toEqual([]);
});

test("a retake replaces the blurred photo", async () => {
  const { user, services } = await snapOnePage(blurPhoto);
  await press(user, "Upload");

  services.textRecognition.lines = ["Sports day is on Friday 9 July"];
  await press(user, "Retake");
  await press(user, "Use this page");

  expect(await screen.findByText("Sports day is on Friday 9 July")).toBeVisible();
  expect(screen.getByText("1 page")).toBeVisible();
});

test("an uploaded letter appears in Sources as being read", async () => {
  const { user, database } = await snapOnePage();

  await press(user, "Upload");

  expect(await findButton(/^Year 3 will visit the city farm.*Snapped by Sam.*Reading…$/)).toBeVisible();
  expect(database.sources).toMatchObject([{ kind: "photo", bodyText: expect.stringContaining("city farm") }]);
});

test("an uploaded letter leaves no draft on the phone", async () => {
  const { user, services } = await snapOnePage();

  await press(user, "Upload");

  await screen.findByText("Reading…");
  expect(services.files.listPaths()).toEqual([]);
});

test("several pages from the library upload as one letter, in order", async () => {
  const { user, server, services } = await openSnapLetter();
  await press(user, "Choose from library");
  await screen.findByText("Page 1 of 2");
  services.textRecognition.lines = ["The first page of the letter"];
  await press(user, "Use this page");
  await screen.findByText("Page 2 of 2");
  services.textRecognition.lines = ["The second page"];
  await press(user, "Use this page");

  await press(user, "Upload");

  await screen.findByText("Reading…");
  const [form] = server.getRequestBodies("POST /sources");
  expect(form.getAll("text")).toEqual(["The first page of the letter\n\nThe second page"]);
  expect(form.getAll("file")).toHaveLength(2);
});

test("a letter takes at most ten pages", async () => {
  const { user } = await openSnapLetter(({ services }) => (services.images.libraryPhotoCount = 12));

  await press(user, "Choose from library");

  expect(await screen.findByText("Page 1 of 10")).toBeVisible();
});

test("the photo is cropped to the adjusted corner", async () => {
  const { user, services } = await openSnapLetter();
  await press(user, "Take a photo");

  const corner = await screen.findByLabelText("Crop, top left corner");
  await fireEvent(corner, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await press(user, "Use this page");

  await findButton("Upload");
  expect(services.images.croppedAreas).toEqual([{ left: 62, top: 88, width: 1178, height: 1666 }]);
});

test("a rotated photo is cropped in its new orientation", async () => {
  const { user, services } = await openSnapLetter();
  await press(user, "Take a photo");

  await press(user, "Rotate");
  await waitFor(() => expect(services.files.listPaths()).toHaveLength(2));
  await press(user, "Use this page");

  await findButton("Upload");
  expect(services.images.croppedAreas).toEqual([{ left: 0, top: 0, width: 1754, height: 1240 }]);
});

test("a denied camera offers Open Settings", async () => {
  const { user, services } = await openSnapLetter(
    ({ services }) => (services.images.cameraResult = "permission_denied"),
  );
  const openSettings = jest.spyOn(services, "openSettings");

  await press(user, "Take a photo");
  await press(user, /Open Settings$/);

  expect(openSettings).toHaveBeenCalled();
});

test("offline, Upload says so and sends nothing", async () => {
  const { user, services, server } = await snapOnePage();
  await act(() => services.network.setOnline(false));

  await press(user, "Upload");

  expect(await screen.findByText(/^You’re offline\. It’s saved/)).toBeOnTheScreen();
  expect(server.getRequestBodies("POST /sources")).toEqual([]);
});

test("a letter that was not uploaded survives a restart", async () => {
  const { user, database, relaunch } = await snapOnePage();

  await relaunch();
  await user.press(await screen.findByRole("tab", { name: "Sources" }));
  await press(user, "1 page not uploaded yet");
  await press(user, "Upload");

  await waitFor(() => expect(database.sources).toHaveLength(1));
});

test("a photo taken while the system had closed the app opens at the crop step", async () => {
  await renderApp({ arrange: ({ services }) => services.images.interruptedUris.push("data:image/jpeg;base64,AAAA") });

  expect(await findButton("Use this page")).toBeVisible();
});

test("a failed upload is sent again under the same id", async () => {
  const { user, server } = await snapOnePage();
  const restoreRoute = server.failRoute("POST /sources", 503, "unavailable");
  await press(user, "Upload");
  await screen.findByText("Not sent");

  restoreRoute();
  await press(user, "Retry");

  await screen.findByText("Reading…");
  const [firstId, secondId] = server.getRequestBodies("POST /sources").map((form) => form.getAll("id")[0]);
  expect(secondId).toBe(firstId);
});

test("a letter over 10 MB is refused without an upload", async () => {
  const { user, services, server } = await snapOnePage();
  jest.spyOn(services.files, "getByteCount").mockReturnValue(11_000_000);

  await press(user, "Upload");

  expect(await screen.findByText(/The limit is 10 MB/)).toBeVisible();
  expect(server.getRequestBodies("POST /sources")).toEqual([]);
});

test("discarding a letter deletes its photos", async () => {
  const { user, services } = await snapOnePage();

  await press(user, "Discard");
  await press(user, "Yes, discard");

  expect(await findButton("Take a photo")).toBeVisible();
  expect(services.files.listPaths()).toEqual([]);
});
