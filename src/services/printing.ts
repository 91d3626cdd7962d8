import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

/** In points. iOS ignores the `@page` rule, from which other platforms take their margins. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printHtml(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, margins: IOS_PAGE_MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog without printing.
    const isCancellation =
      error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
    if (!isCancellation) throw error;
  }
}

export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
  const file = new File(uri);
  await file.move(new File(Paths.cache, fileName), { overwrite: true });
  await Sharing.shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
