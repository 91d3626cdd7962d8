import type { AccessFailure } from "../../db/schema/visits.js";
import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AccessFacts } from "../access/AccessFacts.js";
import { evaluateCredentials } from "../access/evaluateCredentials.js";
import { loadAccessFacts } from "../access/loadAccessFacts.js";
import { buildWindowFailure } from "../access/matchAccessHours.js";
import type { AdminActor } from "../auth/actor.js";
import { hasLocationLimit } from "../auth/locationLimit.js";
import { getFacilityRow } from "../facilities/queries.js";
import { getLinkedVendorRow } from "../vendors/queries.js";
import {
  selectCompanyDocuments,
  selectSubmittedEmployeeIds,
  selectWindowExtents,
  type WindowExtent,
} from "./queries.js";
import type { VendorReadiness } from "./schemas.js";

const MAX_LISTED_EMPLOYEE_COUNT = 20;

/** What still blocks a vendor's entry. A failure of the company is not repeated per employee. */
export async function getVendorReadiness(
  { actor, clock, database }: RequestContext<AdminActor>,
  vendorId: string,
): Promise<VendorReadiness> {
  const { facilityId } = actor;
  const link = { facilityId, vendorId };
  const currentTime = clock.getCurrentTime();
  const vendor = await getLinkedVendorRow(database, facilityId, vendorId);
  const facility = await getFacilityRow(database, facilityId);
  const today = getLocalDate(currentTime, facility.timezone);
  const hasAccessHours = hasRemainingWindow(
    actor,
    await selectWindowExtents(database, link),
    today,
  );

  const companyFacts = {
    vendorStatus: vendor.status,
    requiredVendorDocumentTypes: facility.requiredVendorDocumentTypes,
    documents: await selectCompanyDocuments(database, link),
  };
  const employeeFacts = await loadAccessFacts(database, {
    employeeIds: await selectSubmittedEmployeeIds(database, link),
    facilityIds: [facilityId],
    currentTime,
  });

  const blockedEmployees = employeeFacts
    .map((facts) => {
      const lacksGroupHours = hasAccessHours && !hasRemainingWindow(actor, facts.windows, today);
      const windowFailures = lacksGroupHours ? [buildWindowFailure([], today)] : [];
      return { ...facts, failures: [...listPersonalFailures(facts, today), ...windowFailures] };
    })
    .filter(({ failures }) => failures.length > 0)
    .sort((first, second) => first.employeeName.localeCompare(second.employeeName));

  return {
    failures: listCompanyFailures(companyFacts, today),
    hasAccessHours,
    employeeCount: employeeFacts.length,
    readyCount: employeeFacts.length - blockedEmployees.length,
    blockedEmployees: blockedEmployees.slice(0, MAX_LISTED_EMPLOYEE_COUNT),
  };
}

/** The failures of an employee whose own record and documents are in order. */
function listCompanyFailures(
  facts: Pick<AccessFacts, "vendorStatus" | "requiredVendorDocumentTypes" | "documents">,
  today: string,
): AccessFailure[] {
  return evaluateCredentials(
    {
      ...facts,
      employeeStatus: "approved",
      isEmployeeDisabled: false,
      requiredEmployeeDocumentTypes: [],
    },
    today,
  ).failures;
}

/** The failures that remain once the company's status and documents are in order. */
function listPersonalFailures(facts: AccessFacts, today: string): AccessFailure[] {
  return evaluateCredentials(
    { ...facts, vendorStatus: "approved", requiredVendorDocumentTypes: [] },
    today,
  ).failures;
}

function hasRemainingWindow(actor: AdminActor, windows: WindowExtent[], today: string): boolean {
  return windows
    .filter(({ locationId }) => !hasLocationLimit(actor) || actor.locationIds.includes(locationId))
    .some(({ toDate }) => toDate === null || toDate >= today);
}
