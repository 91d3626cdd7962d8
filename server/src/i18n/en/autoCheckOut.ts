import type { NotificationText } from "../NotificationText.js";
import type { VisitParams } from "./visits.js";

interface AutoCheckOutParams extends VisitParams {
  /** The recipient is the employee who was checked out. */
  isOwnVisit: boolean;
}

export const autoCheckOutNotifications = {
  auto_check_out: (params: AutoCheckOutParams): NotificationText => ({
    title: "Checked out automatically",
    body: params.isOwnVisit
      ? `You left ${params.locationName}, so we checked you out.`
      : `${params.employeeName} of ${params.vendorName} left ${params.locationName} without checking out.`,
  }),
  request_unanswered: (params: VisitParams): NotificationText => ({
    title: "Security hasn’t answered",
    body: `${params.employeeName} of ${params.vendorName} is still waiting at ${params.locationName}.`,
  }),
  request_timed_out: ({ locationName }: VisitParams): NotificationText => ({
    title: "Nobody answered your request",
    body: `Ask at the ${locationName} security desk, then check in again.`,
  }),
};
