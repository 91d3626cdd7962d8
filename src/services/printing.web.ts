const FRAME_ID = "print-frame";

/** expo-print ignores `html` in a browser, so the document is printed from a hidden frame. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();

  return new Promise((resolve) => {
    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.srcdoc = html;
    frame.addEventListener("load", () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A browser creates PDFs through its print dialog. */
export const shareHtmlAsPdf = printHtml;
