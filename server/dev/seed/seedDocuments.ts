import { PDFDocument } from "pdf-lib";
import { documentReviews, type DocumentReviewStatus } from "../../src/db/schema/approvals.js";
import { documents } from "../../src/db/schema/documents.js";
import { formatDate } from "../../src/i18n/formatDate.js";
import {
  drawBackgroundCheck,
  drawCompensationCertificate,
  drawLiabilityCertificate,
  drawPhotoId,
} from "./drawDocuments.js";
import { getRelativeDate, insertRow, type SeedContext, storeFile } from "./SeedContext.js";

const DOCUMENT_TEMPLATES = {
  general_liability: {
    drawPages: drawLiabilityCertificate,
    validDayCount: 365,
    values: {
      ownerType: "vendor",
      fileName: "liability-certificate.pdf",
      eachOccurrenceAmount: 2_000_000,
    },
  },
  workers_compensation: {
    drawPages: drawCompensationCertificate,
    validDayCount: 365,
    values: { ownerType: "vendor", fileName: "workers-compensation.pdf" },
  },
  photo_id: {
    drawPages: drawPhotoId,
    validDayCount: 5 * 365,
    values: { ownerType: "employee", fileName: "id-card.pdf" },
  },
  criminal_record: {
    drawPages: drawBackgroundCheck,
    validDayCount: 3 * 365,
    values: { ownerType: "employee", fileName: "background-check.pdf" },
  },
} as const;

interface SampleDocumentOptions {
  facilityId: string;
  vendorId: string;
  ownerId: string;
  ownerName: string;
  type: keyof typeof DOCUMENT_TEMPLATES;
  daysLeft: number;
  status: DocumentReviewStatus;
}

/** Draws and stores a PDF of `type`, with the facility's review. */
export async function seedDocument(
  context: SeedContext,
  { facilityId, vendorId, ownerId, ownerName, type, daysLeft, status }: SampleDocumentOptions,
): Promise<void> {
  const { drawPages, validDayCount, values } = DOCUMENT_TEMPLATES[type];
  const issuedOn = getRelativeDate(context, daysLeft - validDayCount);
  const expiresOn = getRelativeDate(context, daysLeft);
  const createdAt = status === "approved" ? new Date(issuedOn) : context.currentTime;

  const pdf = await PDFDocument.create();
  await drawPages(pdf, {
    ownerName,
    issuedOn: formatDate(issuedOn, "en"),
    expiresOn: formatDate(expiresOn, "en"),
  });

  const document = await insertRow(context, documents, {
    ...values,
    vendorId,
    ownerId,
    type,
    issuedOn,
    expiresOn,
    mimeType: "application/pdf",
    pageCount: pdf.getPageCount(),
    filePath: await storeFile(context, Buffer.from(await pdf.save())),
    createdAt,
  });
  await insertRow(context, documentReviews, {
    facilityId,
    documentId: document.id,
    status: daysLeft < 0 ? "expired" : status,
    reason: status === "rejected" ? "The scan is too blurry to read" : null,
    updatedAt: createdAt,
  });
}
