import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getUserRoom } from "../../gateways/realtime/rooms.js";
import { selectMemberUserIds, selectUsersByEmail } from "./queries.js";

export function emitAccountChange(unitOfWork: UnitOfWork, userId: string): void {
  unitOfWork.emitAfterCommit({
    entityType: "account",
    entityId: userId,
    rooms: [getUserRoom(userId)],
  });
}

/** Addresses without an account are skipped. */
export async function emitInviteeAccountChanges(
  unitOfWork: UnitOfWork,
  invitations: { email: string }[],
): Promise<void> {
  const emails = invitations.map(({ email }) => email);
  const users = await selectUsersByEmail(unitOfWork.transaction, emails);
  for (const user of users) emitAccountChange(unitOfWork, user.id);
}

/** Every member's account carries the organization's name and time zone. */
export async function emitMemberAccountChanges(
  unitOfWork: UnitOfWork,
  organizationId: string,
): Promise<void> {
  const userIds = await selectMemberUserIds(unitOfWork.transaction, organizationId);
  for (const userId of userIds) emitAccountChange(unitOfWork, userId);
}
