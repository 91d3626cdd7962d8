import type { AdminOverview, Overview } from "../../src/api/generated";

/** The overview as security sees it. */
export function buildOverview(values: Partial<Overview> = {}): Overview {
  return {
    onSiteCount: 0,
    vendorCount: 0,
    onSiteByHour: [{ time: "2027-01-11T14:00:00Z", count: 0 }],
    waitingCount: 0,
    alarmCount: 0,
    ...values,
  };
}

export function buildAdminOverview(values: Partial<AdminOverview> = {}): AdminOverview {
  return { pendingCount: 0, expiringCount: 0, setup: null, ...values };
}
