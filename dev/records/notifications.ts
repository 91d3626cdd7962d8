import type { Notification } from "../../src/api/generated";

export function buildNotification(values: Partial<Notification> = {}): Notification {
  return {
    id: "notification-1",
    kind: "entry_request",
    title: "Entry request",
    body: "Marisol Vega of Brightline Cleaning is waiting at Loading dock.",
    subjectType: "visit",
    subjectId: "visit-1",
    visitId: "visit-1",
    createdAt: "2027-01-11T15:00:00Z",
    readAt: null,
    ...values,
  };
}
