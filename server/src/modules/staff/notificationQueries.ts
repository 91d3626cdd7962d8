import { and, eq, exists, notInArray, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { notifications, type SubjectType } from "../../db/schema/notifications.js";
import { visits } from "../../db/schema/visits.js";
import type { StaffMember } from "./schemas.js";

const SECURITY_SUBJECT_TYPES: SubjectType[] = ["visit", "roll_call"];

/** Deleting a notification also cancels its pending push. */
export async function deleteMemberNotifications(
  executor: QueryExecutor,
  { id, userId }: StaffMember,
  condition?: SQL,
): Promise<void> {
  await executor
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.membershipId, id), condition));
}

/** Deletes the notifications whose subject is outside `member.role` or `member.locationIds`. */
export async function deleteInaccessibleNotifications(
  executor: QueryExecutor,
  member: StaffMember,
): Promise<void> {
  const { subjectId, subjectType } = notifications;
  if (member.role === "security") {
    await deleteMemberNotifications(
      executor,
      member,
      notInArray(subjectType, SECURITY_SUBJECT_TYPES),
    );
  }
  if (member.locationIds.length > 0) {
    const inaccessibleVisit = executor
      .select({ id: visits.id })
      .from(visits)
      .where(and(eq(visits.id, subjectId), notInArray(visits.locationId, member.locationIds)));
    await deleteMemberNotifications(executor, member, exists(inaccessibleVisit));
  }
}
