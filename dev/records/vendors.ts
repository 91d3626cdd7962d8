import type { Vendor, VendorFacility, VendorSummary } from "../../src/api/generated";

export function buildVendorSummary(values: Partial<VendorSummary> = {}): VendorSummary {
  return {
    id: "vendor-1",
    name: "Brightline Cleaning",
    employeeCount: 1,
    status: "approved",
    ...values,
  };
}

/** The vendor as a facility admin sees it. */
export function buildVendor(values: Partial<Vendor> = {}): Vendor {
  return { ...buildVendorSummary(), contactEmail: "office@example.com", groupCount: 1, ...values };
}

/** The vendor as its own admin sees it. */
export function buildOwnVendor(values: Partial<Vendor> = {}): Vendor {
  return buildVendor({
    status: undefined,
    inviteCode: "K7QM42XD",
    facilities: [buildVendorFacility()],
    ...values,
  });
}

export function buildVendorFacility(values: Partial<VendorFacility> = {}): VendorFacility {
  return {
    facilityId: "facility-1",
    name: "Harbor Tower",
    timezone: "America/New_York",
    status: "approved",
    reason: null,
    ...values,
  };
}
