import path from "node:path";
import { source as axeSource } from "axe-core";
import { ROOT_DIRECTORY } from "./environment";
import { expect } from "./test";

/** Time for layout and images to settle after a change of theme, size or state. */
const SETTLE_DELAY_MS = 350;

const BACKGROUND_COLORS = { dark: "rgb(20, 18, 16)", light: "rgb(242, 242, 247)" };

export async function saveScreenshot(page, fileName: string) {
  await waitForFrame(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", `${fileName}.png`) });
}

/** Saves the page in both themes, and fails the test on a serious or critical axe violation. */
export async function captureBothThemes(page, fileName: string) {
  await page.evaluate(axeSource);
  for (const colorScheme of ["dark", "light"]) {
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, `${fileName}.${colorScheme}`);
    expect.soft(await page.evaluate(listAxeViolations), `${fileName}.${colorScheme}`).toEqual([]);
  }
}

/** The app can miss a change that is emulated while it renders, so the change is repeated. */
async function setColorScheme(page, colorScheme) {
  const background = page.locator(`[style*="background-color: ${BACKGROUND_COLORS[colorScheme]}"]`);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await waitForFrame(page);
    await page.emulateMedia({ colorScheme });
    await expect(background.first()).toBeAttached({ timeout: 3000 });
  }).toPass();
}

/** Media and resize events are delivered with a frame, which a busy machine may delay. */
function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Runs in the page, so that only the summary of a large result is transferred. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ["violations"], preload: false });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

export function setBrowserLanguage(page, languageTag: string) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, languageTag);
}
