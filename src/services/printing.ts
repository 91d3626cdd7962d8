import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

/** iOS takes page margins from `margins`; other platforms take them from the CSS in `html`. */
export async function printHtml(html: string, margins?: Print.PageMargins): Promise<void> {
  try {
    await Print.printAsync({ html, margins });
  } catch (error) {
    // iOS rejects when the user closes the print dialog without printing.
    const isCancellation =
      error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
    if (!isCancellation) throw error;
  }
}

export async function shareHtmlAsPdf(
  html: string,
  fileName: string,
  margins?: Print.PageMargins,
): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, margins });
  const file = new File(uri);
  await file.move(new File(Paths.cache, fileName), { overwrite: true });
  await Sharing.shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
