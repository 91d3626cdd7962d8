// JavaScript, because Node 20 starts a worker thread without the TypeScript loader of tsx or Vitest.
import { PDFiumLibrary } from "@hyzyla/pdfium";

/** @typedef {{ data: Uint8Array, width: number, height: number }} Bitmap RGBA pixels. */

/**
 * @param {{ content: Uint8Array }} task
 * @returns {Promise<number>}
 */
export async function countPages({ content }) {
  const document = await loadDocument(content);
  return document.getPageCount();
}

/**
 * @param {{ content: Uint8Array, pageNumber: number, maxSidePx: number }} task
 * @returns {Promise<Bitmap>}
 */
export async function renderPage({ content, pageNumber, maxSidePx }) {
  const document = await loadDocument(content);
  document.initializeFormFields();

  const page = document.getPage(pageNumber - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (originalWidth <= 0) throw new Error(`Page ${pageNumber} cannot be loaded`);
  const scale = maxSidePx / Math.max(originalWidth, originalHeight);
  return page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: "bitmap",
    renderFormFields: true,
  });
}

/**
 * Each file gets its own WebAssembly instance, which is garbage-collected with its memory. In a
 * shared instance, a malformed file could corrupt the heap for the next one.
 * @param {Uint8Array} content
 */
async function loadDocument(content) {
  const library = await PDFiumLibrary.init();
  return library.loadDocument(content);
}
