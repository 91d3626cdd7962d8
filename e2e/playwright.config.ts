import { defineConfig } from "@playwright/test";
import { CAMERA_VIDEO_PATH } from "./support/camera";
import { findChromium, WEB_URL } from "./support/environment";

export default defineConfig({
  outputDir: ".output/results",
  reporter: "list",
  // The worker owns the server, which listens on the port compiled into the web export.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Software rendering is cheaper than the emulated GPU of a machine that has none.
        "--disable-gpu",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ],
    },
  },
  projects: [
    { name: "acceptance", testDir: "acceptance" },
    {
      name: "screenshots",
      testDir: "screenshots",
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
