import type { NotificationText } from "../NotificationText.js";

interface VisitParams {
  employeeName: string;
  vendorName: string;
  locationName: string;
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
};
