import { randomUUID } from "node:crypto";
import { createResource } from "../../support/fixtures/facilities.js";
import { SAMPLE_JPEG } from "../../support/fixtures/images.js";
import { createReport } from "../../support/fixtures/reports.js";
import { startRollCall } from "../../support/fixtures/rollCalls.js";
import { createBooking } from "../../support/fixtures/schedule.js";
import { createGroup } from "../../support/fixtures/vendors.js";
import { buildOverrideInput, createGrantedVisit } from "../../support/fixtures/visits.js";
import { resolveSchema } from "./operations.js";

const VALUES_BY_FORMAT = {
  date: "2027-01-11",
  email: "dana@example.com",
  binary: SAMPLE_JPEG,
};

/**
 * Values that take a request past validation and into its handler, by field name. The `id` of a
 * path is listed under the path's first segment. Any other value is derived from its schema.
 */
export async function createKnownValues(tenant, path) {
  const { admin, employee, facility, location, security, vendor } = tenant;
  const resource = await createResource(location);
  const group = await createGroup(vendor);
  const visit = await createGrantedVisit(employee, location);

  const recordFactories = {
    "access-overrides": async () =>
      (await admin.api.post("/access-overrides").send(buildOverrideInput(employee, location))).body,
    "access-windows": () => tenant.accessWindow,
    bookings: () => createBooking(resource),
    documents: () => tenant.photoId,
    employees: () => employee,
    facilities: () => facility,
    groups: () => group,
    locations: () => location,
    portraits: () => ({ id: employee.portraitId }),
    reports: () => createReport(admin),
    resources: () => resource,
    "roll-call-entries": async () => (await startRollCall(admin)).entries[0],
    "roll-calls": () => startRollCall(admin),
    staff: () => ({ id: security.membershipId }),
    vendors: () => vendor,
    visits: () => visit,
  };
  const record = await recordFactories[path.split("/")[1]]?.();

  return {
    id: path.includes("{id}") ? record?.id : undefined,
    employeeId: employee.id,
    facilityId: facility.id,
    groupId: group.id,
    locationId: location.id,
    ownerId: employee.id,
    ownerType: "employee",
    portraitId: employee.portraitId,
    resourceId: resource.id,
    vendorId: vendor.id,
    code: "123456",
    dryRun: "true",
    qrToken: location.qrToken,
    startLocal: "2999-01-11T09:00",
    endLocal: "2999-01-11T10:00",
    startTime: "09:00",
    endTime: "10:00",
    timezone: "America/New_York",
    type: "other",
  };
}

/** Builds a valid value. Of an object's optional fields, it has only those named in `optionalKeys`. */
export function buildValidValue(unresolvedSchema, knownValues, optionalKeys, name = "") {
  const schema = resolveSchema(unresolvedSchema);
  if (knownValues[name]) return knownValues[name];
  if (schema.enum) return schema.enum[0];

  switch (schema.type) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties)
          .filter(([key]) => schema.required?.includes(key) || optionalKeys.includes(key))
          .map(([key, property]) => [
            key,
            buildValidValue(property, knownValues, optionalKeys, key),
          ]),
      );
    case "array":
      return [buildValidValue(schema.items, knownValues, optionalKeys, name.replace(/s$/, ""))];
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 1, 1);
    case "boolean":
      return true;
    default:
      return buildValidText(schema.format);
  }
}

function buildValidText(format) {
  if (format === "uuid") return randomUUID();
  if (format === "date-time") return new Date().toISOString();
  return VALUES_BY_FORMAT[format] ?? "Text";
}
