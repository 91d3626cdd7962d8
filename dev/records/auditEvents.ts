import type { AuditEvent } from "../../src/api/generated";

export function buildAuditEvent(values: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: "event-1",
    action: "visit.grant",
    category: "visits",
    actorName: "Omar Haddad",
    subjectId: "visit-1",
    subjectName: "Marisol Vega",
    locationName: "Loading dock",
    sentence: "Omar Haddad granted entry to Marisol Vega",
    note: null,
    createdAt: "2027-01-11T15:00:00Z",
    ...values,
  };
}
