import { pressButton } from "./buttons";
import { saveScreenshot } from "./captureScreen";

/** US Letter at 96 pixels an inch. */
const PAPER_SIZE = { width: 816, height: 1056 };

/** Presses Print and saves the printed document, which has no dark theme, as one image. */
export async function capturePrintLayout(page, fileName: string) {
  await pressButton(page, "Print");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize(PAPER_SIZE);
  await documentPage.setContent(html);
  await documentPage.addStyleTag({ content: "body { margin: 14mm; background: white; }" });
  await saveScreenshot(documentPage, fileName);
  await documentPage.close();
}
