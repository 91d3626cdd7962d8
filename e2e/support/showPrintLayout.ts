import { pressButton } from "./buttons";

/** A sheet of US Letter paper at 96 pixels an inch. */
export const PAPER_CONTEXT = { viewport: { width: 816, height: 1056 }, isMobile: false };

/** Presses Print, then replaces the app with the document that it prints. */
export async function showPrintLayout(page) {
  await pressButton(page, "Print");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  await page.goto("about:blank");
  await page.setContent(html);
  await page.addStyleTag({ content: "body { margin: 14mm; background: white; }" });
}
