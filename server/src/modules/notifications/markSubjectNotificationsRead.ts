import { and, eq, isNull } from "drizzle-orm";
import { notifications } from "../../db/schema/notifications.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { Recipient } from "./recipients.js";

/** Otherwise each request that someone decides would still add to their unread count. */
export async function markSubjectNotificationsRead(
  { transaction, currentTime }: UnitOfWork,
  { userId, membershipId }: Recipient,
  subjectId: string,
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ readAt: currentTime })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.membershipId, membershipId),
        eq(notifications.subjectId, subjectId),
        isNull(notifications.readAt),
      ),
    );
}
