import type { FacilityVendorStatus } from "../../db/schema/approvals.js";
import type { AuditAction } from "../../db/schema/auditEvents.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { markSubjectNotificationsRead } from "../notifications/markSubjectNotificationsRead.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectVendorAdminRecipients } from "../notifications/recipients.js";
import { getVendor } from "../vendors/getVendor.js";
import type { Vendor } from "../vendors/schemas.js";
import type { VendorDecision } from "./schemas.js";
import { changeVendorLink, lockVendorLink } from "./vendorLinks.js";

export async function decideVendorAccess(
  context: RequestContext<AdminActor>,
  vendorId: string,
  decision: VendorDecision,
): Promise<Vendor> {
  const { actor } = context;
  const { facilityId } = actor;
  const { status } = decision;
  const reason = status === "approved" ? null : (decision.reason ?? null);

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const link = await lockVendorLink(transaction, { facilityId, vendorId });
    // A locked vendor is an approved one: only its documents can lift the lock.
    const currentStatus = link.status === "locked" ? "approved" : link.status;
    if (status === currentStatus && reason === link.reason) return;

    await changeVendorLink(unitOfWork, link, { status, reason, lapsedDocumentId: null });
    await markSubjectNotificationsRead(unitOfWork, actor, vendorId);
    await recordAuditEvent(unitOfWork, actor, {
      action: getAuditAction(currentStatus, status),
      facilityId,
      subjectId: vendorId,
      subjectName: link.vendorName,
      details: { reason },
    });
    await notifyRecipients(unitOfWork, await selectVendorAdminRecipients(transaction, vendorId), {
      kind: `vendor_${status}`,
      params: { facilityName: link.facilityName, vendorName: link.vendorName, reason },
      subjectType: "vendor",
      subjectId: vendorId,
    });
    await recomputeVendorLocks(unitOfWork, { facilityId, vendorId });
  });
  return getVendor(context, vendorId);
}

function getAuditAction(
  currentStatus: FacilityVendorStatus,
  status: VendorDecision["status"],
): AuditAction {
  if (status === "denied") return "vendor.deny";
  if (status === "suspended") return "vendor.suspend";
  return currentStatus === "suspended" ? "vendor.reinstate" : "vendor.approve";
}
