import type { NotificationText } from "../NotificationText.js";

export interface VisitParams {
  employeeName: string;
  vendorName: string;
  locationName: string;
}

const FLAG_DESCRIPTIONS = {
  vendor_suspended: "their company was suspended",
  vendor_denied: "their company was denied access",
  vendor_locked: "their company was locked out",
  employee_rejected: "their approval was rejected",
  employee_withdrawn: "their company withdrew them",
  employee_disabled: "their company disabled them",
};

interface FlaggedVisitParams extends VisitParams {
  flag: keyof typeof FLAG_DESCRIPTIONS;
}

export const visitNotifications = {
  entry_request: ({ employeeName, vendorName, locationName }: VisitParams): NotificationText => ({
    title: "Entry request",
    body: `${employeeName} of ${vendorName} is waiting at ${locationName}.`,
  }),
  alarm: ({ employeeName, vendorName, locationName }: VisitParams): NotificationText => ({
    title: "Unauthorized arrival",
    body: `${employeeName} of ${vendorName} is at ${locationName} and is not cleared to enter.`,
  }),
  admin_asked: ({ employeeName, vendorName, locationName }: VisitParams): NotificationText => ({
    title: "Security needs your decision",
    body: `${employeeName} of ${vendorName} is at ${locationName} without clearance. Allow them once or deny entry.`,
  }),
  visit_flagged: (params: FlaggedVisitParams): NotificationText => ({
    title: "On site without clearance",
    body: `${params.employeeName} of ${params.vendorName} is still at ${params.locationName}, but ${FLAG_DESCRIPTIONS[params.flag]}.`,
  }),
};
