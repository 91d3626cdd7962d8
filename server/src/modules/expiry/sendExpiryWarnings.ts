import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import type { NotificationParams } from "../../i18n/notifications.js";
import { enqueueMail } from "../../jobs/enqueueMail.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { listExpiryWarnings, type ThresholdWarning } from "./listExpiryWarnings.js";
import { markWarningSent, selectDocumentRecipients, type WarningRecipient } from "./queries.js";

interface WarningBatch {
  recipient: WarningRecipient;
  /** A user can be warned through several memberships, and still receives one email. */
  warnings: (ThresholdWarning & { membershipId: string })[];
}

export async function sendExpiryWarnings(dependencies: Dependencies): Promise<void> {
  for (const batch of await listUnsentBatches(dependencies)) {
    await runInTransaction(dependencies, (unitOfWork) => sendBatch(unitOfWork, batch));
  }
}

async function listUnsentBatches({ clock, database }: Dependencies): Promise<WarningBatch[]> {
  const warnings = await listExpiryWarnings(database, {}, clock.getCurrentTime());
  const warningsByDocumentId = new Map(warnings.map((warning) => [warning.document.id, warning]));
  const recipients = await selectDocumentRecipients(database, [...warningsByDocumentId.keys()]);
  const batchesByUserId = new Map<string, WarningBatch>();

  for (const { documentId, sentThresholdDays, ...recipient } of recipients) {
    const warning = warningsByDocumentId.get(documentId);
    if (!warning || warning.thresholdDays >= (sentThresholdDays ?? Infinity)) continue;

    const batch = batchesByUserId.get(recipient.userId) ?? { recipient, warnings: [] };
    batch.warnings.push({ ...warning, membershipId: recipient.membershipId });
    batchesByUserId.set(recipient.userId, batch);
  }
  return [...batchesByUserId.values()];
}

async function sendBatch(
  unitOfWork: UnitOfWork,
  { recipient, warnings }: WarningBatch,
): Promise<void> {
  const { transaction } = unitOfWork;
  const { userId, email, locale } = recipient;
  const sentParams: NotificationParams["document_expiring"][] = [];

  // Concurrent runs write their rows in the same order, so they cannot deadlock.
  for (const { document, daysLeft, thresholdDays, membershipId } of warnings.toSorted(
    compareByExpiry,
  )) {
    const { id: documentId, type: documentType, ownerName, expiresOn } = document;
    if (!(await markWarningSent(transaction, { documentId, userId, thresholdDays }))) continue;

    const params = { documentType, ownerName, expiresOn, daysLeft };
    await notifyRecipients(unitOfWork, [{ userId, membershipId }], {
      kind: "document_expiring",
      params,
      subjectType: "document",
      subjectId: documentId,
    });
    sentParams.push(params);
  }

  if (sentParams.length === 0) return;
  await enqueueMail(transaction, [
    { to: email, ...getCatalog(locale).expiry.warningMail(sentParams) },
  ]);
}

function compareByExpiry(
  { document: first }: ThresholdWarning,
  { document: second }: ThresholdWarning,
): number {
  return first.expiresOn.localeCompare(second.expiresOn) || first.id.localeCompare(second.id);
}
