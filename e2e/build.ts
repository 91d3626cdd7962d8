import { execSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { API_PORT, API_URL, OUTPUT_DIRECTORY, WEB_DIRECTORY } from "./support/environment";

// Metro caches EXPO_PUBLIC_API_URL under TMPDIR, so each address gets a cache of its own.
const cacheDirectory = path.join(OUTPUT_DIRECTORY, `cache-${API_PORT}`);
mkdirSync(cacheDirectory, { recursive: true });

execSync("npm run build --prefix server", { stdio: "inherit" });
execSync(`npx expo export --platform web --output-dir "${WEB_DIRECTORY}"`, {
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: API_URL,
    TMPDIR: cacheDirectory,
  },
});
