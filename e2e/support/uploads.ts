import { createSampleJpeg } from "./tenant";

/** Presses the button `buttonName` and answers its file dialog with `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName: string, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

export function buildCsvFile(content: string | Buffer) {
  return { name: "January roster.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
}

/** From the Documents tab, submits the upload form for a general liability certificate. */
export async function submitCertificateForm(page, { expiresOn = "2099-12-31", file } = {}) {
  const defaultFile = {
    name: "certificate.jpg",
    mimeType: "image/jpeg",
    buffer: await createSampleJpeg(),
  };
  await page.getByRole("button", { name: "Upload document" }).first().click();
  await chooseFile(page, "Choose file", file ?? defaultFile);
  await page.getByText("Ready to upload").waitFor();
  await page.getByLabel("Expires", { exact: true }).fill(expiresOn);
  await page.getByRole("button", { name: "Upload", exact: true }).click();
}
