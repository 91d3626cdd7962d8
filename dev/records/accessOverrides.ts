import type { AccessOverride } from "../../src/api/generated";

export function buildAccessOverride(values: Partial<AccessOverride> = {}): AccessOverride {
  return {
    id: "override-1",
    facilityId: "facility-1",
    locationId: "location-1",
    locationName: "Loading dock",
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    employeeId: "employee-1",
    employeeName: "Marisol Vega",
    portraitId: "portrait-1",
    start: "2027-01-11T15:00:00Z",
    end: "2027-01-11T17:00:00Z",
    reason: "Burst pipe",
    createdByName: "Dana Reyes",
    revokedAt: null,
    ...values,
  };
}
