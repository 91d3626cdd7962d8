// Exports the production bundles to a temporary directory and checks their sources and sizes.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { gzipSync } from "node:zlib";

const PHONE_PLATFORMS = ["ios", "android"];
const MAX_PHONE_BUNDLE_BYTES = 7_000_000;
const MAX_GZIPPED_WEB_SCRIPT_BYTES = 1_300_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "gatewell-bundles-"));

function findSourceMap(platform: string): string {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) =>
    name.endsWith(".map"),
  );
  assert.ok(fileName && otherFileNames.length === 0, `Expected one source map in ${directory}`);
  return path.join(directory, fileName);
}

function readBundle(platform: string): Buffer {
  return readFileSync(findSourceMap(platform).replace(/\.map$/, ""));
}

/** Paths start with a slash and are relative to the project root. */
function listSources(platform: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(findSourceMap(platform), "utf8"),
  );
  return sourceMap.sources;
}

before(() => {
  const options = ["--platform", "all", "--source-maps", "--output-dir", outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") options.push("--no-bytecode");

  execFileSync("npx", ["expo", "export", ...options], {
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of [...PHONE_PLATFORMS, "web"]) {
  test(`the ${platform} bundle contains the production entry`, () => {
    assert.ok(listSources(platform).includes("/index.ts"));
  });

  test(`the ${platform} bundle contains no source from dev/`, () => {
    const devSources = listSources(platform).filter((source) => source.startsWith("/dev/"));

    assert.deepEqual(devSources, []);
  });
}

for (const platform of PHONE_PLATFORMS) {
  test(`the ${platform} bundle has at most ${MAX_PHONE_BUNDLE_BYTES} bytes`, (context) => {
    const { byteLength } = readBundle(platform);

    context.diagnostic(`${byteLength} bytes`);
    assert.ok(byteLength <= MAX_PHONE_BUNDLE_BYTES);
  });
}

test(`the gzipped web script has at most ${MAX_GZIPPED_WEB_SCRIPT_BYTES} bytes`, (context) => {
  const { byteLength } = gzipSync(readBundle("web"));

  context.diagnostic(`${byteLength} bytes`);
  assert.ok(byteLength <= MAX_GZIPPED_WEB_SCRIPT_BYTES);
});
