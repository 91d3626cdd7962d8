import type { QueryExecutor } from "../../db/client.js";
import type { RequestContext } from "../../dependencies.js";
import type { EmployeeActor, VendorActor } from "../auth/actor.js";
import { selectSubmittedFacilityIds } from "../employees/submissionQueries.js";
import { selectVendorLocks } from "../lockout/queries.js";
import { listExpiryWarnings } from "./listExpiryWarnings.js";
import type { ExpiryStatus, VendorLock } from "./schemas.js";

const MAX_WARNING_COUNT = 100;

export async function getExpiryStatus({
  actor,
  clock,
  database,
}: RequestContext<VendorActor>): Promise<ExpiryStatus> {
  const { vendorId } = actor;
  const isEmployee = actor.role === "employee";
  const ownerId = isEmployee ? actor.employeeId : undefined;

  const [locks, warnings] = await Promise.all([
    isEmployee ? listEmployeeLocks(database, actor) : selectVendorLocks(database, { vendorId }),
    listExpiryWarnings(database, { vendorId, ownerId }, clock.getCurrentTime()),
  ]);
  return { locks, warnings: warnings.slice(0, MAX_WARNING_COUNT) };
}

/** The locks at the facilities to which the employee is submitted, without coworkers' documents. */
async function listEmployeeLocks(
  executor: QueryExecutor,
  { vendorId, employeeId }: EmployeeActor,
): Promise<VendorLock[]> {
  const locks = await selectVendorLocks(executor, { vendorId });
  const facilityIds = await selectSubmittedFacilityIds(executor, employeeId);

  return locks
    .filter(({ facilityId }) => facilityIds.includes(facilityId))
    .map((lock) => {
      const isVisible = [vendorId, employeeId].includes(lock.document.ownerId);
      return isVisible ? lock : { ...lock, document: null };
    });
}
