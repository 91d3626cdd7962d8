import { PDFDocument, type PDFPage, rgb, StandardFonts } from "pdf-lib";
import { formatDate } from "../../src/i18n/formatDate.js";
import { drawPortrait } from "./drawPortrait.js";

const LABEL_COLOR = rgb(0.4, 0.38, 0.36);
const HEADER_COLOR = rgb(0.16, 0.27, 0.4);
const WHITE = rgb(1, 1, 1);
const ROW_HEIGHT = 76;

export interface SampleDocument {
  ownerName: string;
  issuedOn: string;
  expiresOn: string;
}

/** A two-page PDF. */
export async function drawCertificate({
  ownerName,
  issuedOn,
  expiresOn,
}: SampleDocument): Promise<Buffer> {
  const pdf = await PDFDocument.create();

  const certificatePage = await addTitledPage(
    pdf,
    [612, 792],
    "CERTIFICATE OF LIABILITY INSURANCE",
  );
  drawFields(certificatePage, 48, {
    Insured: ownerName,
    Insurer: "Sample Mutual Insurance Company",
    Coverage: "Commercial general liability",
    "Policy number": "GL-0000-SAMPLE",
    "Policy effective": formatDate(issuedOn, "en"),
    "Policy expires": formatDate(expiresOn, "en"),
    "Each occurrence": "$2,000,000",
    "General aggregate": "$4,000,000",
  });

  const endorsementPage = await addTitledPage(pdf, [612, 792], "ADDITIONAL INSURED ENDORSEMENT");
  drawFields(endorsementPage, 48, {
    "Named insured": ownerName,
    Notice: "Sample data. This is not an insurance policy.",
  });
  return Buffer.from(await pdf.save());
}

/** A one-page PDF in the proportions of a card. */
export async function drawPhotoId({
  ownerName,
  issuedOn,
  expiresOn,
}: SampleDocument): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = await addTitledPage(pdf, [612, 386], "SAMPLE IDENTIFICATION CARD");
  const portrait = await pdf.embedJpg(new Uint8Array(await drawPortrait(ownerName, 400)));
  page.drawImage(portrait, { x: 48, y: 50, width: 210, height: 210 });
  drawFields(page, 282, {
    Name: ownerName,
    Issued: formatDate(issuedOn, "en"),
    Expires: formatDate(expiresOn, "en"),
  });
  return Buffer.from(await pdf.save());
}

async function addTitledPage(
  pdf: PDFDocument,
  [width, height]: [number, number],
  title: string,
): Promise<PDFPage> {
  const page = pdf.addPage([width, height]);
  page.setFont(await pdf.embedFont(StandardFonts.HelveticaBold));
  page.drawRectangle({ x: 0, y: height - 84, width, height: 84, color: HEADER_COLOR });
  page.drawText(title, { x: 48, y: height - 52, size: 24, color: WHITE });
  return page;
}

function drawFields(page: PDFPage, x: number, fields: Record<string, string>): void {
  const maxWidth = page.getWidth() - 48 - x;
  for (const [rowIndex, [label, value]] of Object.entries(fields).entries()) {
    const y = page.getHeight() - 140 - rowIndex * ROW_HEIGHT;
    page.drawText(label.toUpperCase(), { x, y, size: 12, color: LABEL_COLOR });
    page.drawText(value, { x, y: y - 24, size: 20, lineHeight: 20, maxWidth });
    page.drawRectangle({ x, y: y - 52, width: maxWidth, height: 0.5, color: LABEL_COLOR });
  }
}
