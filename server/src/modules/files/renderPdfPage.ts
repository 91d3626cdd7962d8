import sharp from "sharp";
import { runPdfTask } from "./runPdfTask.js";

/** 200 dots per inch on a US Letter page. It bounds the bitmap whatever size the page declares. */
const MAX_SIDE_PX = 2200;

/** Renders a page, with its form field values, as a JPEG. `pageNumber` starts at 1. */
export async function renderPdfPage(content: Buffer, pageNumber: number): Promise<Buffer> {
  const { data, width, height } = await runPdfTask("renderPage", {
    content,
    pageNumber,
    maxSidePx: MAX_SIDE_PX,
  });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();
}
