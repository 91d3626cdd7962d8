import { PageSizes, type PDFDocument, type PDFPage, rgb, StandardFonts } from "pdf-lib";

const HEADER_COLOR = rgb(0.16, 0.27, 0.4);
const LABEL_COLOR = rgb(0.36, 0.4, 0.45);
const BORDER_COLOR = rgb(0.72, 0.76, 0.8);
const WHITE = rgb(1, 1, 1);
const HEADER_HEIGHT = 84;
const ROW_HEIGHT = 78;
export const MARGIN = 36;

/** Each row maps the labels of its fields to their values. */
type FormRows = Record<string, string>[];

export async function addTitledPage(
  pdf: PDFDocument,
  [width, height]: [number, number],
  title: string,
): Promise<PDFPage> {
  const page = pdf.addPage([width, height]);
  const y = height - HEADER_HEIGHT;
  page.setFont(await pdf.embedFont(StandardFonts.HelveticaBold));
  page.drawRectangle({ x: 0, y, width, height: HEADER_HEIGHT, color: HEADER_COLOR });
  page.drawText(title.toUpperCase(), { x: MARGIN, y: y + 32, size: 25, color: WHITE });
  return page;
}

/** Draws `rows` as a table below the page's title, from `left` to the right margin. */
export function drawFields(page: PDFPage, rows: FormRows, left = MARGIN): void {
  for (const [rowIndex, row] of rows.entries()) {
    const fields = Object.entries(row);
    const width = (page.getWidth() - MARGIN - left) / fields.length;
    const y = page.getHeight() - HEADER_HEIGHT - MARGIN - (rowIndex + 1) * ROW_HEIGHT;

    for (const [columnIndex, [label, value]] of fields.entries()) {
      const x = left + columnIndex * width;
      const textBox = { x: x + 12, maxWidth: width - 24, lineHeight: 21 };
      page.drawRectangle({
        x,
        y,
        width,
        height: ROW_HEIGHT,
        borderColor: BORDER_COLOR,
        borderWidth: 1,
      });
      page.drawText(label.toUpperCase(), { ...textBox, y: y + 56, size: 12, color: LABEL_COLOR });
      page.drawText(value, { ...textBox, y: y + 30, size: 21 });
    }
  }
}

export async function addSignedPage(
  pdf: PDFDocument,
  title: string,
  rows: FormRows,
): Promise<void> {
  const page = await addTitledPage(pdf, PageSizes.Letter, title);
  drawFields(page, rows);
  page.drawSvgPath("M0 30C30-20 44 0 22 34S60 0 70 18s14 10 26-4 6 22 28 10 30-6 56-10", {
    x: MARGIN + 12,
    y: 160,
    borderColor: HEADER_COLOR,
    borderWidth: 2,
  });
  page.drawRectangle({ x: MARGIN, y: 112, width: 250, height: 1, color: LABEL_COLOR });
  page.drawText("AUTHORIZED REPRESENTATIVE", { x: MARGIN, y: 94, size: 12, color: LABEL_COLOR });
  page.drawText("Sample data. This is not a real document.", {
    x: MARGIN,
    y: MARGIN,
    size: 12,
    color: LABEL_COLOR,
  });
}
