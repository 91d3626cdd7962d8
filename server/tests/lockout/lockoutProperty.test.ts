import fc from "fast-check";
import { expect, it } from "vitest";
import {
  facilityEmployeeStatusEnum,
  facilityVendorStatusEnum,
} from "../../src/db/schema/approvals.js";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { getDocumentValidity } from "../../src/modules/documents/evaluateRequirement.js";
import { recomputeVendorLocks } from "../../src/modules/lockout/recomputeVendorLocks.js";
import { getVendorStatus } from "../support/fixtures/approvals.js";
import {
  createEmployeeDocument,
  createVendorDocument,
  linkDocument,
} from "../support/fixtures/documents.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { dependencies } from "../support/testServer.js";

const TODAY = "2027-01-11";
const TIMEOUT_MS = 60_000;

/** Yields `likelyValue` at least three times in four, so that enough scenarios end in a lock. */
function buildBiasedArbitrary(likelyValue, otherValues) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(likelyValue) },
    fc.constantFrom(...otherValues),
  );
}

function buildDocumentsArbitrary(requiredType) {
  const documentArbitrary = fc.record({
    type: buildBiasedArbitrary(requiredType, ["other"]),
    status: buildBiasedArbitrary("approved", ["submitted", "rejected"]),
    dates: buildBiasedArbitrary({ issuedOn: null, expiresOn: "2027-01-10" }, [
      { issuedOn: null, expiresOn: TODAY },
      { issuedOn: TODAY, expiresOn: "2028-01-01" },
      { issuedOn: "2027-01-12", expiresOn: "2028-01-01" },
      { issuedOn: null, expiresOn: null },
    ]),
  });
  return fc.array(documentArbitrary, { maxLength: 3 });
}

const scenarioArbitrary = fc.record({
  lockoutOnExpiry: buildBiasedArbitrary(true, [false]),
  vendorStatus: buildBiasedArbitrary("approved", facilityVendorStatusEnum.enumValues),
  employeeStatus: buildBiasedArbitrary("approved", facilityEmployeeStatusEnum.enumValues),
  disabledAt: buildBiasedArbitrary(null, [new Date("2027-01-01")]),
  vendorDocuments: buildDocumentsArbitrary("general_liability"),
  employeeDocuments: buildDocumentsArbitrary("photo_id"),
});

async function createScenario(scenario) {
  const { facility, admin } = await createFacility({ lockoutOnExpiry: scenario.lockoutOnExpiry });
  const { vendor } = await createVendor();
  const employee = await createEmployee(vendor, { disabledAt: scenario.disabledAt });
  await linkVendor(facility, vendor, { status: scenario.vendorStatus });
  await linkEmployee(facility, employee, { status: scenario.employeeStatus });

  for (const { type, status, dates } of scenario.vendorDocuments) {
    await linkDocument(facility, await createVendorDocument(vendor, { type, ...dates }), {
      status,
    });
  }
  for (const { type, status, dates } of scenario.employeeDocuments) {
    await linkDocument(facility, await createEmployeeDocument(employee, { type, ...dates }), {
      status,
    });
  }
  return { admin, vendor };
}

function hasLapsed(documents, requiredType) {
  const validities = documents
    .filter(({ type }) => type === requiredType)
    .map(({ status, dates }) => getDocumentValidity({ status, ...dates }, TODAY));
  return validities.includes("expired") && !validities.includes("valid");
}

function getExpectedStatus(scenario) {
  if (!["approved", "locked"].includes(scenario.vendorStatus)) return scenario.vendorStatus;

  const isEmployeeCounted = scenario.employeeStatus === "approved" && !scenario.disabledAt;
  const hasAnyLapsed =
    hasLapsed(scenario.vendorDocuments, "general_liability") ||
    (isEmployeeCounted && hasLapsed(scenario.employeeDocuments, "photo_id"));
  return scenario.lockoutOnExpiry && hasAnyLapsed ? "locked" : "approved";
}

it(
  "locks an approved link exactly while a required type has lapsed",
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const tenant = await createScenario(scenario);

      await runInTransaction(dependencies, (unitOfWork) =>
        recomputeVendorLocks(unitOfWork, { vendorId: tenant.vendor.id }),
      );

      expect(await getVendorStatus(tenant)).toBe(getExpectedStatus(scenario));
    });

    await fc.assert(property, { seed: 2027, numRuns: 100 });
  },
);
