import { exec } from "node:child_process";
import { promisify } from "node:util";
import { signInUser } from "./apiUsers";
import { captureBothThemes, saveScreenshot, setBrowserLanguage } from "./captureScreen";
import { API_URL, ROOT_DIRECTORY } from "./environment";
import { test as baseTest, expect } from "./test";

interface Scene {
  name: string;
  /** A seeded login (`admin`, `security`, `vendor`, `employee`), or a function that returns a user. */
  user?: string | ((logins) => Promise<unknown>);
  path?: string | ((user, logins) => Promise<string>);
  /** Steps from `path` to the state to capture, such as opening a sheet. */
  prepare?: (page, user, logins) => Promise<unknown>;
  /** Also captures the offline, loading and error states of the screen at `path`. */
  hasQuery?: boolean;
  /** Also captures Spanish, a small phone and a tablet. */
  isMain?: boolean;
  contextOptions?: object;
}

const test = baseTest.extend({
  logins: [
    async ({ system }, runTests) => {
      await promisify(exec)("npm run dev:seed", {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, ...system.serverEnvironment },
      });
      const logins = {};
      for (const name of ["admin", "security", "vendor", "employee"]) {
        logins[name] = await signInUser(`${name}@example.com`);
      }
      await runTests(logins);
    },
    { scope: "worker" },
  ],
});

/** Writes `screenshots/<feature>/<scene>.<state>.png` for each scene. */
export function defineScenes(feature: string, scenes: Scene[]) {
  for (const scene of scenes) {
    test(`${feature}/${scene.name}`, async ({ openApp, logins }, { title: fileName }) => {
      const user = typeof scene.user === "function" ? await scene.user(logins) : logins[scene.user];
      const path = typeof scene.path === "function" ? await scene.path(user, logins) : scene.path;
      const page = await openApp(user, { path, ...scene.contextOptions });
      await waitForContent(page);
      await scene.prepare?.(page, user, logins);
      await waitForContent(page);

      await captureBothThemes(page, fileName);
      if (scene.isMain) await captureVariants(page, fileName);
      if (scene.hasQuery) await captureQueryStates(page, fileName);
    });
  }
}

function findSkeleton(page) {
  return page.getByRole("progressbar", { name: "Loading", exact: true });
}

async function waitForContent(page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(findSkeleton(page)).toHaveCount(0);
}

async function captureVariants(page, fileName) {
  await setBrowserLanguage(page, "es-MX");
  await saveScreenshot(page, `${fileName}.spanish`);
  await setBrowserLanguage(page, "en-US");

  const phoneSize = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, `${fileName}.small`);
  await page.setViewportSize({ width: 1180, height: 820 });
  await saveScreenshot(page, `${fileName}.tablet`);
  await page.setViewportSize(phoneSize);
}

async function captureQueryStates(page, fileName) {
  await page.context().setOffline(true);
  await expect(
    page
      .getByText(/^Offline · /)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await captureBothThemes(page, `${fileName}.offline`);
  await page.context().setOffline(false);

  // Reloads without the cache, holds the API's responses for the loading state, then fails them.
  let failRequests;
  const failureSignal = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/**`, async (route) => {
    await failureSignal;
    await route.fulfill({ status: 500, json: { code: "internal_error" } });
  });
  await page.addInitScript(() => localStorage.removeItem("persist:api"));
  await page.reload();

  await expect(findSkeleton(page).first()).toBeVisible();
  await captureBothThemes(page, `${fileName}.loading`);
  failRequests();
  await expect(page.getByRole("button", { name: "Try again" }).first()).toBeVisible();
  await captureBothThemes(page, `${fileName}.error`);
}
