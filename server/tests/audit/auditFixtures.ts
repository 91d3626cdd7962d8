import { randomUUID } from "node:crypto";
import { auditEvents } from "../../src/db/schema/auditEvents.js";
import { clock, database } from "../support/testServer.js";

/** Inserts one event for each element of `valuesList`, by default a grant. */
export function createAuditEvents(facility, valuesList) {
  return database.insert(auditEvents).values(
    valuesList.map((values) => ({
      facilityId: facility.id,
      action: "visit.grant",
      actorName: "Omar Haddad",
      subjectId: randomUUID(),
      subjectName: "Marisol Vega",
      createdAt: clock.getCurrentTime(),
      ...values,
    })),
  );
}

export async function fetchAuditEvents(admin, query = {}) {
  const response = await admin.api.get("/audit-events").query(query).expect(200);
  return response.body.items;
}
