import type { UnitOfWork } from "../../db/unitOfWork.js";
import { changeVendorLink, type VendorLink } from "../approvals/vendorLinks.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { getDocumentSummary } from "../expiry/documentSummary.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import {
  type Recipient,
  selectStaffRecipients,
  selectVendorAdminRecipients,
} from "../notifications/recipients.js";

/** Locks `link` because of `lapsedDocumentId`, or lifts its lock when that is null. */
export async function applyLockChange(
  unitOfWork: UnitOfWork,
  link: VendorLink,
  lapsedDocumentId: string | null,
): Promise<void> {
  const status = lapsedDocumentId ? "locked" : "approved";
  await changeVendorLink(unitOfWork, link, { status, lapsedDocumentId, reason: null });
  if (status === link.status) return;

  if (lapsedDocumentId) await recordLock(unitOfWork, link, lapsedDocumentId);
  else await recordUnlock(unitOfWork, link);
}

async function recordLock(
  unitOfWork: UnitOfWork,
  link: VendorLink,
  lapsedDocumentId: string,
): Promise<void> {
  const { facilityId, facilityName, vendorId, vendorName } = link;
  const {
    type: documentType,
    ownerName,
    expiresOn,
  } = await getDocumentSummary(unitOfWork.transaction, lapsedDocumentId);

  await recordAuditEvent(unitOfWork, null, {
    action: "vendor.lock",
    facilityId,
    subjectId: vendorId,
    subjectName: vendorName,
    details: { documentType },
  });
  await notifyRecipients(unitOfWork, await listLinkAdmins(unitOfWork, link), {
    kind: "vendor_locked",
    params: { facilityName, vendorName, documentType, ownerName, expiresOn },
    subjectType: "vendor",
    subjectId: vendorId,
  });
}

async function recordUnlock(unitOfWork: UnitOfWork, link: VendorLink): Promise<void> {
  const { facilityId, facilityName, vendorId, vendorName } = link;

  await recordAuditEvent(unitOfWork, null, {
    action: "vendor.unlock",
    facilityId,
    subjectId: vendorId,
    subjectName: vendorName,
  });
  await notifyRecipients(unitOfWork, await listLinkAdmins(unitOfWork, link), {
    kind: "vendor_unlocked",
    params: { facilityName, vendorName },
    subjectType: "vendor",
    subjectId: vendorId,
  });
}

async function listLinkAdmins(
  { transaction }: UnitOfWork,
  { facilityId, vendorId }: VendorLink,
): Promise<Recipient[]> {
  return [
    ...(await selectStaffRecipients(transaction, { facilityId, role: "admin" })),
    ...(await selectVendorAdminRecipients(transaction, vendorId)),
  ];
}
