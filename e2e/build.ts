import { execSync } from "node:child_process";
import { API_URL, WEB_DIRECTORY } from "./support/environment";

execSync("npm run build --prefix server", { stdio: "inherit" });
execSync(`npx expo export --platform web --output-dir "${WEB_DIRECTORY}"`, {
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: API_URL,
  },
});
