import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { Organization } from "../staff/organization.js";
import { updateReportRow } from "./queries.js";
import { clearOwner, deleteRecipient } from "./recipientQueries.js";
import { emitReportChange } from "./recordReportChange.js";

interface StaffIdentity {
  membershipId: string;
  email: string;
}

/** For a staff member who leaves or is demoted. Call it while the membership still exists. */
export async function revokeReportAccess(
  unitOfWork: UnitOfWork,
  organization: Organization,
  { membershipId, email }: StaffIdentity,
): Promise<void> {
  if (organization.kind !== "facility") return;

  await clearOwner(unitOfWork.transaction, membershipId);
  await removeReportRecipient(unitOfWork, email, organization.id);
}

/** Without `facilityId` it covers every facility. */
export async function removeReportRecipient(
  unitOfWork: UnitOfWork,
  email: string,
  facilityId?: string,
): Promise<void> {
  const { transaction } = unitOfWork;
  for (const report of await deleteRecipient(transaction, email, facilityId)) {
    if (report.recipients.length === 0) {
      await updateReportRow(transaction, report.id, { nextRunDate: null });
    }
    emitReportChange(unitOfWork, report.facilityId, report.id);
  }
}
