/** Presses the button that opens the file picker, and picks a CSV file with `content`. */
export async function chooseCsvFile(page, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  const file = { name: "January roster.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
