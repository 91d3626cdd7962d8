import type { EmployeeRow } from "../../db/schema/employees.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getFacilityAdminRoom,
  getMembershipRoom,
  getVendorAdminRoom,
} from "../../gateways/realtime/rooms.js";
import type { UserActor } from "../auth/actor.js";
import { recordEmployeeChange } from "../employees/recordEmployeeChange.js";
import { enqueueFileDeletion } from "../files/enqueueFileDeletion.js";
import { listPortraitPaths } from "../portraits/listPortraitPaths.js";
import { deleteAllDocuments, deleteAllPortraits, deleteAllSubmissions } from "./queries.js";

/** Deletes the portraits and documents, and the submissions too, which require a portrait. */
export async function deletePersonalFiles(
  unitOfWork: UnitOfWork,
  actor: UserActor | null,
  employee: EmployeeRow,
): Promise<void> {
  const { transaction } = unitOfWork;
  const submissions = await deleteAllSubmissions(transaction, employee.id);
  const portraits = await deleteAllPortraits(transaction, employee.id);
  const documents = await deleteAllDocuments(transaction, employee.id);
  await enqueueFileDeletion(transaction, [
    ...portraits.flatMap(listPortraitPaths),
    ...documents.map(({ filePath }) => filePath),
  ]);

  const facilityIds = submissions.map(({ facilityId }) => facilityId);
  await recordEmployeeChange(unitOfWork, actor, employee, {
    action: "employee.delete_files",
    facilityIds,
  });

  const rooms = [
    getMembershipRoom(employee.id),
    getVendorAdminRoom(employee.vendorId),
    ...facilityIds.map(getFacilityAdminRoom),
  ];
  for (const { id } of documents) {
    unitOfWork.emitAfterCommit({ entityType: "document", entityId: id, rooms });
  }
}
