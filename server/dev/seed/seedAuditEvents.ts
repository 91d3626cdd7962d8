import { eq } from "drizzle-orm";
import { auditEvents } from "../../src/db/schema/auditEvents.js";
import { employees } from "../../src/db/schema/employees.js";
import { type VisitRow, visits } from "../../src/db/schema/visits.js";
import type { SeedContext } from "./SeedContext.js";
import type { SeededFacility } from "./seedFacility.js";

type NewAuditEvent = typeof auditEvents.$inferInsert;

/** Gives each seeded visit the events that its scan, decision and check-out would have recorded. */
export async function seedAuditEvents(
  { transaction }: SeedContext,
  { facility }: SeededFacility,
): Promise<void> {
  const rows = await transaction
    .select({ visit: visits, employeeName: employees.fullName })
    .from(visits)
    .innerJoin(employees, eq(employees.id, visits.employeeId))
    .where(eq(visits.facilityId, facility.id));
  await transaction
    .insert(auditEvents)
    .values(rows.flatMap(({ visit, employeeName }) => buildVisitEvents(visit, employeeName)));
}

function buildVisitEvents(visit: VisitRow, employeeName: string): NewAuditEvent[] {
  const { facilityId, locationId, state, decidedAt, checkOutAt } = visit;
  const subject = { facilityId, locationId, subjectId: visit.id, subjectName: employeeName };
  const events: NewAuditEvent[] = [
    {
      ...subject,
      action: visit.failures.length > 0 ? "visit.alarm" : "visit.request",
      actorName: employeeName,
      createdAt: visit.requestedAt,
    },
  ];
  if (decidedAt) {
    events.push({
      ...subject,
      action: state === "denied" ? "visit.deny" : "visit.grant",
      actorName: visit.decidedByName,
      details: { reason: visit.denyReason, denyReasonCode: visit.denyReasonCode },
      createdAt: decidedAt,
    });
  }
  if (checkOutAt) {
    const isAutomatic = state === "auto_checked_out";
    events.push({
      ...subject,
      action: isAutomatic ? "visit.auto_check_out" : "visit.check_out",
      actorName: isAutomatic ? null : employeeName,
      createdAt: checkOutAt,
    });
  }
  return events;
}
