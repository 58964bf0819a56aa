/** Checks the release's bundles and native projects. It needs neither Xcode nor the Android SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
const MAX_BYTECODE_SIZE = 6_000_000;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "bookbag-release-"));
after(() => rmSync(temporaryDirectory, { recursive: true }));

function runExpo(projectDirectory: string, args: string[], variables: Record<string, string> = {}): void {
  const env = { ...process.env, CI: "1", BOOKBAG_API_URL: "https://api.bookbag.example", ...variables };
  execFileSync(path.join(ROOT_DIRECTORY, "node_modules/.bin/expo"), args, {
    cwd: projectDirectory,
    env,
    stdio: "pipe",
  });
}

function findFile(pattern: string): string {
  const [file] = globSync(path.join(temporaryDirectory, pattern));
  assert.ok(file, `No file matches ${pattern}`);
  return file;
}

const readText = (pattern: string) => readFileSync(findFile(pattern), "utf8");
const findAll = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, value]) => value).sort();

describe("expo export", () => {
  before(() =>
    runExpo(APP_DIRECTORY, ["export", "--source-maps", "--output-dir", path.join(temporaryDirectory, "export")]),
  );

  for (const platform of ["ios", "android"]) {
    const bundlePattern = `export/_expo/static/js/${platform}/*.hbc`;

    test(`the ${platform} bundle has no module from dev/`, () => {
      const { sources } = JSON.parse(readText(`${bundlePattern}.map`)) as { sources: string[] };

      assert.ok(sources.includes("/apps/mobile/index.tsx"), "Source paths are not relative to the repository");
      assert.deepEqual(
        sources.filter((source) => source.startsWith("/dev/")),
        [],
      );
    });

    test(`the ${platform} bytecode is at most 6 MB`, (context) => {
      const { size } = statSync(findFile(bundlePattern));

      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_SIZE, `The bytecode is ${size} bytes`);
    });
  }
});

describe("expo prebuild", () => {
  before(() => {
    const projectDirectory = path.join(temporaryDirectory, "app");
    for (const entry of ["app.config.ts", "package.json", "assets", "config"]) {
      cpSync(path.join(APP_DIRECTORY, entry), path.join(projectDirectory, entry), { recursive: true });
    }
    symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(temporaryDirectory, "node_modules"));
    // Prebuild only copies these files.
    writeFileSync(path.join(projectDirectory, "firebase.android.json"), "{}");
    writeFileSync(path.join(projectDirectory, "firebase.ios.plist"), '<plist version="1.0"><dict/></plist>');
    runExpo(projectDirectory, ["prebuild", "--no-install"], {
      GOOGLE_SERVICES_JSON: "./firebase.android.json",
      GOOGLE_SERVICE_INFO_PLIST: "./firebase.ios.plist",
      GOOGLE_WEB_CLIENT_ID: "web.apps.googleusercontent.com",
      GOOGLE_IOS_CLIENT_ID: "ios.apps.googleusercontent.com",
    });
  });

  const readManifest = () => readText("app/android/app/src/main/AndroidManifest.xml");
  const readInfoPlist = () => readText("app/ios/Bookbag/Info.plist");

  test("Android's manifest adds only the permissions in use", () => {
    const permissions = findAll(
      readManifest(),
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    );

    // expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera on Android 9 and earlier.
    assert.deepEqual(permissions, ["INTERNET", "READ_CALENDAR", "VIBRATE", "WRITE_CALENDAR", "WRITE_EXTERNAL_STORAGE"]);
  });

  test("iOS asks only for the permissions in use, each with the app's own wording", () => {
    const expectedKeys = ["Calendars", "CalendarsFullAccess", "Camera", "PhotoLibrary"].sort();

    assert.deepEqual(
      findAll(readInfoPlist(), /<key>NS(\w+)UsageDescription</g),
      [...expectedKeys, "LocalNetwork"].sort(),
    );
    assert.deepEqual(findAll(readInfoPlist(), /<key>NS(\w+)UsageDescription<\/key>\s*<string>Bookbag /g), expectedKeys);
  });

  // Prebuild applies expo-dev-client's plugin whenever the workspace has it, although the release does not link it.
  test("a release build of iOS deletes the development client's local network permission", () => {
    assert.match(readInfoPlist(), /NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/);
    assert.match(readText("app/ios/Bookbag.xcodeproj/project.pbxproj"), /Delete :NSLocalNetworkUsageDescription/);
  });

  test("neither platform allows plain HTTP", () => {
    assert.doesNotMatch(readManifest(), /usesCleartextTraffic="true"/);
    assert.doesNotMatch(readInfoPlist(), /<key>NSAllows\w+<\/key>\s*<true/);
  });

  test("iOS has a privacy manifest that declares no tracking", () => {
    assert.match(readText("app/ios/Bookbag/PrivacyInfo.xcprivacy"), /<key>NSPrivacyTracking<\/key>\s*<false/);
  });

  test("iOS starts Firebase", () => {
    assert.match(readText("app/ios/Bookbag/AppDelegate.swift"), /import FirebaseCore[^]+FirebaseApp\.configure\(\)/);
  });
});
