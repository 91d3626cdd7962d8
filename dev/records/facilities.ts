import type { Facility } from "../../src/api/generated";

export function buildFacility(values: Partial<Facility> = {}): Facility {
  return {
    id: "facility-1",
    name: "Harbor Tower",
    timezone: "America/New_York",
    inviteCode: "H4RB7TWR",
    lockoutOnExpiry: false,
    warnDays: 30,
    requiredVendorDocumentTypes: ["general_liability"],
    requiredEmployeeDocumentTypes: ["photo_id"],
    minimumLiabilityAmount: null,
    createdAt: "2027-01-04T15:00:00Z",
    ...values,
  };
}
