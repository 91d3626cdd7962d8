import type { EmployeeRow } from "../../db/schema/employees.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getUserRoom } from "../../gateways/realtime/rooms.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { deleteSignInCodesByEmail } from "../auth/queries.js";
import { updateEmployeeRow } from "../employees/queries.js";
import { recordEmployeeChange } from "../employees/recordEmployeeChange.js";
import { deleteReceivedInvitations } from "../invitations/queries.js";
import { recordInvitationChange } from "../invitations/recordInvitationChange.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { removeReportRecipient } from "../reports/revokeReportAccess.js";
import { deletePersonalFiles } from "../retention/deletePersonalFiles.js";
import { flagOpenVisits } from "../visits/flagOpenVisits.js";
import { clearEmployeeEmails, replaceVendorContacts } from "./deletionQueries.js";
import { leaveOrganizations } from "./leaveOrganizations.js";
import { deleteUserRow } from "./queries.js";
import { replaceDisplayNames } from "./replaceDisplayNames.js";

export async function deleteAccount(context: RequestContext<UserActor>): Promise<void> {
  const { actor, realtimeGateway } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    await leaveOrganizations(unitOfWork, actor);
    await removeReportRecipient(unitOfWork, actor.email);
    for (const employee of await clearEmployeeEmails(transaction, actor.email)) {
      await recordEmployeeChange(unitOfWork, actor, employee, {
        action: "employee.update",
        details: { changedFields: ["email"] },
      });
      if (employee.userId === actor.userId) await closeEmployeeRecord(unitOfWork, actor, employee);
    }
    for (const invitation of await deleteReceivedInvitations(transaction, actor.email)) {
      await recordInvitationChange(unitOfWork, actor, invitation, "invitation.decline");
    }
    await recordAuditEvent(unitOfWork, actor, {
      action: "account.delete",
      facilityId: null,
      subjectId: actor.userId,
      subjectName: getDisplayName(actor),
    });

    // Runs last, because the audit events above can contain the address.
    await eraseEmailAddress(unitOfWork, actor);
    await deleteUserRow(transaction, actor.userId);
  });

  realtimeGateway.disconnectRoom(getUserRoom(actor.userId));
}

/** The record is disabled, not deleted: it supplies the name in the facilities' visit logs. */
async function closeEmployeeRecord(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  employee: EmployeeRow,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  await updateEmployeeRow(transaction, employee.id, {
    disabledAt: employee.disabledAt ?? currentTime,
  });
  await deletePersonalFiles(unitOfWork, actor, employee);
  await recomputeVendorLocks(unitOfWork, { vendorId: employee.vendorId });
  await flagOpenVisits(unitOfWork, { employeeId: employee.id, flag: "employee_disabled" });
}

async function eraseEmailAddress({ transaction }: UnitOfWork, actor: UserActor): Promise<void> {
  const { deletedAccountName } = getCatalog(actor.locale).audit;
  await replaceDisplayNames(transaction, actor.email, deletedAccountName);
  await replaceVendorContacts(transaction, actor);
  await deleteSignInCodesByEmail(transaction, actor.email);
}
