import createReleaseConfig from "../app.config";

jest.mock("tsx/cjs", () => ({}));

function createConfigWith(variables) {
  const replaced = jest.replaceProperty(process, "env", { BOOKBAG_API_URL: "https://api.example/", ...variables });
  try {
    return createReleaseConfig();
  } finally {
    replaced.restore();
  }
}

test.each([undefined, "http://api.example"])("a release refuses the API address %s", (BOOKBAG_API_URL) => {
  expect(() => createConfigWith({ BOOKBAG_API_URL })).toThrow("https://");
});

test("the API address loses its trailing slash", () => {
  expect(createConfigWith({}).extra.apiUrl).toBe("https://api.example");
});

test("a build without Firebase's files or Google's client ids has neither plugin", () => {
  expect(JSON.stringify(createConfigWith({}).plugins)).not.toMatch(/firebase|google/);
});

test("one Firebase file without the other is refused", () => {
  expect(() => createConfigWith({ GOOGLE_SERVICES_JSON: "file.json" })).toThrow("GOOGLE_SERVICE_INFO_PLIST");
});
