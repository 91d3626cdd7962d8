import type { GroupRow } from "../../../db/schema/employees.js";
import { runInTransaction, type UnitOfWork } from "../../../db/unitOfWork.js";
import type { RequestContext } from "../../../dependencies.js";
import { InvalidInputError } from "../../../errors.js";
import { getVendorAdminRoom } from "../../../gateways/realtime/rooms.js";
import { recordAuditEvent } from "../../audit/recordAuditEvent.js";
import type { VendorAdminActor } from "../../auth/actor.js";
import { insertGroups } from "../../groups/queries.js";
import { inviteEmployees } from "../../invitations/employeeInvitations.js";
import { lockOrganization } from "../../staff/organization.js";
import { getVendorRow } from "../../vendors/profileQueries.js";
import { insertEmployees } from "../queries.js";
import { buildNameKey, indexGroups, planImport } from "./planImport.js";
import { selectExistingRecords } from "./queries.js";
import { readEmployeeFile } from "./readEmployeeFile.js";
import type { ImportInput, ImportResult } from "./schemas.js";

/** Enrolls every new row of `file`, or none if any row is invalid. Existing employees are unchanged. */
export async function importEmployees(
  context: RequestContext<VendorAdminActor>,
  { file, dryRun }: ImportInput,
): Promise<ImportResult> {
  const { actor } = context;
  const records = await readEmployeeFile(file.content);

  return runInTransaction(context, async (unitOfWork) => {
    // Without the lock, concurrent imports of one file would both find its rows new.
    await lockOrganization(unitOfWork.transaction, { kind: "vendor", id: actor.vendorId });
    const existingRecords = await selectExistingRecords(unitOfWork.transaction, actor.vendorId);
    const plan = planImport(records, existingRecords.employees, existingRecords.groups);
    if (dryRun) return plan;

    assertValidRows(plan);
    if (plan.newCount > 0) await saveNewRows(unitOfWork, actor, existingRecords.groups, plan);
    return plan;
  });
}

function assertValidRows({ rows, invalidCount }: ImportResult): void {
  if (invalidCount === 0) return;
  const fields = rows
    .filter(({ status }) => status === "invalid")
    .map(({ rowNumber, errors }): [string, string] => [
      `file.rows.${rowNumber}`,
      errors.join(", "),
    ]);
  throw new InvalidInputError(Object.fromEntries(fields), "import_rows_invalid");
}

async function saveNewRows(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  existingGroups: GroupRow[],
  { rows, newGroupNames }: ImportResult,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const { vendorId } = actor;

  const groupValues = newGroupNames.map((name) => ({ vendorId, name }));
  const newGroups = groupValues.length > 0 ? await insertGroups(transaction, groupValues) : [];
  const groupsByKey = indexGroups([...existingGroups, ...newGroups]);

  const employeeValues = rows
    .filter(({ status }) => status === "new")
    .map(({ fullName, email, groupName }) => ({
      vendorId,
      fullName,
      email,
      groupId: groupsByKey.get(buildNameKey(groupName))?.id,
      createdAt: currentTime,
    }));
  const employees = await insertEmployees(transaction, employeeValues);
  await inviteEmployees(unitOfWork, actor, employees);

  const vendor = await getVendorRow(transaction, vendorId);
  await recordAuditEvent(unitOfWork, actor, {
    action: "employee.import",
    facilityId: null,
    subjectId: vendorId,
    subjectName: vendor.name,
    details: { recordCount: employees.length },
  });
  unitOfWork.emitAfterCommit({
    entityType: "employee",
    entityId: vendorId,
    rooms: [getVendorAdminRoom(vendorId)],
  });
}
