import { and, eq, isNull } from "drizzle-orm";
import { notifications } from "../../db/schema/notifications.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { Recipient } from "../notifications/recipients.js";

/** Otherwise each request that an officer decides would still add to their unread count. */
export async function markVisitNotificationsRead(
  { transaction, currentTime }: UnitOfWork,
  { userId, membershipId }: Recipient,
  visitId: string,
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ readAt: currentTime })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.membershipId, membershipId),
        eq(notifications.subjectId, visitId),
        isNull(notifications.readAt),
      ),
    );
}
