import type { UnitOfWork } from "../../db/unitOfWork.js";
import { generateInviteCode } from "../../utils/secrets.js";
import type { UserActor } from "../auth/actor.js";
import { recordEmployeeChange } from "../employees/recordEmployeeChange.js";
import { updateFacilityRow } from "../facilities/queries.js";
import { deleteSentInvitations } from "../invitations/queries.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { cancelReportSchedules } from "../reports/recipientQueries.js";
import type { Organization } from "../staff/organization.js";
import { updateVendorRow } from "../vendors/profileQueries.js";
import { flagOpenVisits } from "../visits/flagOpenVisits.js";
import { disableAllEmployees, disableAllLocations } from "./deletionQueries.js";
import { emitInviteeAccountChanges } from "./emitAccountChange.js";

/** For an organization that loses its only member. Nobody can join it afterwards. */
export async function closeOrganization(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  organization: Organization,
): Promise<void> {
  if (organization.kind === "facility") await closeFacility(unitOfWork, organization.id);
  else await closeVendor(unitOfWork, actor, organization.id);

  const invitations = await deleteSentInvitations(unitOfWork.transaction, organization);
  await emitInviteeAccountChanges(unitOfWork, invitations);
}

/** Nobody remains to answer a scan or to stop the report emails. */
async function closeFacility({ transaction }: UnitOfWork, facilityId: string): Promise<void> {
  await updateFacilityRow(transaction, facilityId, { inviteCode: generateInviteCode() });
  await disableAllLocations(transaction, facilityId);
  await cancelReportSchedules(transaction, facilityId);
}

/** Disabling the employees ends their access and starts the retention period of their files. */
async function closeVendor(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  vendorId: string,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  for (const employee of await disableAllEmployees(transaction, vendorId, currentTime)) {
    await recordEmployeeChange(unitOfWork, actor, employee, { action: "employee.disable" });
  }
  await recomputeVendorLocks(unitOfWork, { vendorId });
  await flagOpenVisits(unitOfWork, { vendorId, flag: "employee_disabled" });
  await updateVendorRow(transaction, vendorId, { inviteCode: generateInviteCode() });
}
