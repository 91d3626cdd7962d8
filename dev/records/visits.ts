import type { OnSiteVisit, Visit } from "../../src/api/generated";

/** A request that was made just now and passed every check. */
export function buildVisit(values: Partial<Visit> = {}): Visit {
  return {
    id: "visit-1",
    state: "requested",
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    timezone: "America/New_York",
    locationId: "location-1",
    locationName: "Loading dock",
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    employeeId: "employee-1",
    employeeName: "Marisol Vega",
    groupName: "Day crew",
    portraitId: "portrait-1",
    failures: [],
    credentials: [
      { ownerType: "vendor", documentType: "general_liability", expiresOn: "2028-01-06" },
      { ownerType: "employee", documentType: "photo_id", expiresOn: null },
    ],
    matchedHours: { startTime: "07:00", endTime: "15:00", isOverride: false },
    assignments: [],
    proximity: "inside",
    isCheckInByName: false,
    flag: null,
    isOverdue: false,
    noPassReason: null,
    requestedAt: new Date().toISOString(),
    lastVisitAt: null,
    escalatedAt: null,
    adminAskedAt: null,
    decidedAt: null,
    decidedBy: null,
    decidedByName: null,
    denyReasonCode: null,
    denyReason: null,
    cancelReason: null,
    successorId: null,
    checkOutAt: null,
    isAutoCheckOutEnabled: false,
    ...values,
  };
}

export function buildGrantedVisit(values: Partial<Visit> = {}): Visit {
  return buildVisit({
    state: "granted",
    decidedAt: new Date().toISOString(),
    decidedBy: "user-2",
    decidedByName: "Omar Haddad",
    ...values,
  });
}

export function buildOnSiteVisit(values: Partial<OnSiteVisit> = {}): OnSiteVisit {
  return { ...buildVisit(), decidedAt: new Date().toISOString(), ...values };
}

export function buildAlarmVisit(values: Partial<Visit> = {}): Visit {
  return buildVisit({
    state: "alarm",
    matchedHours: null,
    failures: [
      {
        code: "outside_access_window",
        allowedHours: [{ days: [1, 2, 3, 4, 5], startTime: "07:00", endTime: "18:00" }],
      },
    ],
    ...values,
  });
}
