// Generates the native projects in a temporary directory and checks what they declare.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

const PROJECT_FILES = ["app.json", "package.json", "assets", "plugins"];

const IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** Gradle later adds those of the libraries' own manifests, such as POST_NOTIFICATIONS. */
const ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  // expo-image-picker needs the two storage permissions before Android 13.
  "READ_EXTERNAL_STORAGE",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "gatewell-prebuild-"));
let infoPlist: string;
let androidManifest: string;

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), "utf8");
}

/** The first capture group of every match, sorted. */
function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

before(() => {
  for (const fileName of PROJECT_FILES) {
    cpSync(fileName, path.join(projectDirectory, fileName), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });

  infoPlist = readGeneratedFile("ios/Gatewell/Info.plist");
  androidManifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("iOS asks only for the camera, location and photos", () => {
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), IOS_USAGE_KEYS);
});

test("no iOS permission text is a library's default", () => {
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
});

test("every iOS permission text has a Spanish translation", () => {
  const spanishStrings = readGeneratedFile("ios/Gatewell/Supporting/es.lproj/InfoPlist.strings");

  assert.deepEqual(listMatches(spanishStrings, /(\w+UsageDescription) = /g), IOS_USAGE_KEYS);
});

test("location is the only iOS background mode", () => {
  assert.match(
    infoPlist,
    /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  );
});

test("Android requests only the permissions in use", () => {
  const requestedPattern = /"android\.permission\.(\w+)"(?! tools:node="remove")/g;

  assert.deepEqual(listMatches(androidManifest, requestedPattern), ANDROID_PERMISSIONS);
});

test("Android blocks the microphone and overlays, and nothing else", () => {
  const blockedPattern = /"android\.permission\.(\w+)" tools:node="remove"/g;

  assert.deepEqual(listMatches(androidManifest, blockedPattern), [
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
  ]);
});

test("Android declares no audio service", () => {
  assert.doesNotMatch(androidManifest, /expo\.modules\.audio\.service/);
});

test("Android notifications use the app's icon", () => {
  assert.match(
    androidManifest,
    /notification_icon" android:resource="@drawable\/notification_icon"/,
  );
});

test("Android notifications default to the alerts channel", () => {
  assert.match(androidManifest, /default_notification_channel_id" android:value="alerts"/);
});
