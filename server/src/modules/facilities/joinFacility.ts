import type { FacilityVendorRow } from "../../db/schema/approvals.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getFacilityAdminRoom, getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { shareUnsharedCompanyDocuments } from "../documents/shareDocuments.js";
import { resolveInviteCode } from "../invitations/inviteCodes.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectStaffRecipients } from "../notifications/recipients.js";
import { getOwnVendorRow } from "../vendors/profileQueries.js";
import { findFacilityByInviteCode, findOrInsertVendorLink } from "./queries.js";
import type { FacilityLink } from "./schemas.js";

/** Joining again changes nothing, so it cannot reset a denial or a suspension. */
export async function joinFacility(
  context: RequestContext<VendorAdminActor>,
  inviteCode: string,
): Promise<FacilityLink> {
  const { actor } = context;
  const facility = await resolveInviteCode(context, inviteCode, findFacilityByInviteCode);
  const linkKey = { facilityId: facility.id, vendorId: actor.vendorId };

  return runInTransaction(context, async (unitOfWork) => {
    const { link, isNew } = await findOrInsertVendorLink(unitOfWork.transaction, {
      ...linkKey,
      updatedAt: unitOfWork.currentTime,
    });
    if (isNew) {
      await recordNewLink(unitOfWork, actor, link);
      await shareUnsharedCompanyDocuments(unitOfWork, actor, linkKey);
    }
    return { ...link, name: facility.name };
  });
}

async function recordNewLink(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  { facilityId, vendorId }: FacilityVendorRow,
): Promise<void> {
  const { transaction } = unitOfWork;
  const { name: vendorName } = await getOwnVendorRow(transaction, actor, vendorId);
  const admins = await selectStaffRecipients(transaction, { facilityId, role: "admin" });

  await recordAuditEvent(unitOfWork, actor, {
    action: "vendor.join",
    facilityId,
    subjectId: vendorId,
    subjectName: vendorName,
  });
  await notifyRecipients(unitOfWork, admins, {
    kind: "vendor_joined",
    params: { vendorName },
    subjectType: "vendor",
    subjectId: vendorId,
  });
  unitOfWork.emitAfterCommit({
    entityType: "vendor",
    entityId: vendorId,
    rooms: [getFacilityAdminRoom(facilityId), getVendorAdminRoom(vendorId)],
  });
}
