import { documentReviews, type DocumentReviewStatus } from "../../src/db/schema/approvals.js";
import { documents } from "../../src/db/schema/documents.js";
import { drawCertificate, drawPhotoId } from "./drawDocuments.js";
import { getRelativeDate, insertRow, type SeedContext, storeFile } from "./SeedContext.js";

const DOCUMENT_TEMPLATES = {
  vendor: {
    drawFile: drawCertificate,
    validDayCount: 365,
    values: {
      type: "general_liability",
      fileName: "liability-certificate.pdf",
      pageCount: 2,
      eachOccurrenceAmount: 2_000_000,
    },
  },
  employee: {
    drawFile: drawPhotoId,
    validDayCount: 5 * 365,
    values: { type: "photo_id", fileName: "id-card.pdf", pageCount: 1 },
  },
} as const;

interface SampleDocumentOptions {
  facilityId: string;
  vendorId: string;
  ownerType: keyof typeof DOCUMENT_TEMPLATES;
  ownerId: string;
  ownerName: string;
  daysLeft: number;
  status: DocumentReviewStatus;
}

/** Stores a vendor's liability certificate or an employee's photo ID, with the facility's review. */
export async function seedDocument(
  context: SeedContext,
  options: SampleDocumentOptions,
): Promise<void> {
  const { facilityId, ownerName, daysLeft, status, ...owner } = options;
  const { drawFile, validDayCount, values } = DOCUMENT_TEMPLATES[owner.ownerType];
  const dates = {
    issuedOn: getRelativeDate(context, daysLeft - validDayCount),
    expiresOn: getRelativeDate(context, daysLeft),
  };

  const document = await insertRow(context, documents, {
    ...owner,
    ...values,
    ...dates,
    mimeType: "application/pdf",
    filePath: await storeFile(context, await drawFile({ ownerName, ...dates })),
    createdAt: context.currentTime,
  });
  await insertRow(context, documentReviews, {
    facilityId,
    documentId: document.id,
    status: daysLeft < 0 ? "expired" : status,
    reason: status === "rejected" ? "The scan is too blurry to read" : null,
    updatedAt: context.currentTime,
  });
}
