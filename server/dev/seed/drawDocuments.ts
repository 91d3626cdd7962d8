import type { PDFDocument } from "pdf-lib";
import { addSignedPage, addTitledPage, drawFields, MARGIN } from "./drawForm.js";
import { drawPortrait } from "./drawPortrait.js";

const CARD_SIZE: [number, number] = [612, 390];

/** The dates are formatted for display. */
interface DocumentText {
  ownerName: string;
  issuedOn: string;
  expiresOn: string;
}

export async function drawLiabilityCertificate(
  pdf: PDFDocument,
  { ownerName, issuedOn, expiresOn }: DocumentText,
): Promise<void> {
  await addSignedPage(pdf, "Certificate of liability insurance", [
    { Insured: ownerName },
    { Insurer: "Sample Mutual", "Policy number": "GL-0000-SAMPLE" },
    { Coverage: "Commercial general liability" },
    { "Policy effective": issuedOn, "Policy expires": expiresOn },
    { "Each occurrence": "$2,000,000", "General aggregate": "$4,000,000" },
    { "Certificate holder": "Harbor Tower" },
  ]);
  await addSignedPage(pdf, "Additional insured endorsement", [
    { "Named insured": ownerName },
    { "Additional insured": "Harbor Tower" },
    { "Policy number": "GL-0000-SAMPLE", Effective: issuedOn },
  ]);
}

export function drawCompensationCertificate(
  pdf: PDFDocument,
  { ownerName, issuedOn, expiresOn }: DocumentText,
): Promise<void> {
  return addSignedPage(pdf, "Workers’ compensation policy", [
    { Employer: ownerName },
    { Insurer: "Sample Mutual", "Policy number": "WC-0000-SAMPLE" },
    { "Policy effective": issuedOn, "Policy expires": expiresOn },
  ]);
}

export function drawBackgroundCheck(
  pdf: PDFDocument,
  { ownerName, issuedOn, expiresOn }: DocumentText,
): Promise<void> {
  return addSignedPage(pdf, "Background check report", [
    { Name: ownerName },
    { Result: "No records found" },
    { Completed: issuedOn, "Valid through": expiresOn },
  ]);
}

export async function drawPhotoId(
  pdf: PDFDocument,
  { ownerName, issuedOn, expiresOn }: DocumentText,
): Promise<void> {
  const page = await addTitledPage(pdf, CARD_SIZE, "Sample identification card");
  const portrait = await pdf.embedJpg(new Uint8Array(await drawPortrait(ownerName, 400)));
  page.drawImage(portrait, { x: MARGIN, y: MARGIN, width: 234, height: 234 });
  drawFields(page, [{ Name: ownerName }, { Issued: issuedOn }, { Expires: expiresOn }], 288);
}
