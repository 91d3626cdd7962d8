import { and, arrayContains, eq, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import { facilityUsers } from "../../db/schema/facilities.js";
import { type SavedReportRow, savedReports } from "../../db/schema/reports.js";
import { type Locale, users } from "../../db/schema/users.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { updateReportRow } from "./queries.js";

export async function getRecipientLocale(
  executor: QueryExecutor,
  email: string,
  senderId: string | null,
): Promise<Locale> {
  const [recipient] = await executor
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.email, email));
  if (recipient) return recipient.locale;
  if (senderId === null) return "en";

  const [sender] = await executor
    .select({ locale: users.locale })
    .from(facilityUsers)
    .innerJoin(users, eq(users.id, facilityUsers.userId))
    .where(eq(facilityUsers.id, senderId));
  return sender?.locale ?? "en";
}

/** Empty, which means every location, unless `email` belongs to a limited member of the facility. */
export async function getRecipientLocationLimit(
  executor: QueryExecutor,
  email: string,
  facilityId: string,
): Promise<string[]> {
  const [member] = await executor
    .select({ locationIds: facilityUsers.locationIds })
    .from(facilityUsers)
    .innerJoin(users, eq(users.id, facilityUsers.userId))
    .where(and(eq(users.email, email), eq(facilityUsers.facilityId, facilityId)));
  return member?.locationIds ?? [];
}

export function markDelivered(
  { transaction, currentTime }: UnitOfWork,
  reportId: string,
  email: string,
): Promise<void> {
  return updateReportRow(transaction, reportId, {
    lastDeliveredAt: currentTime,
    failedRecipients: omitEmail(savedReports.failedRecipients, email),
  });
}

export function markFailed(
  { transaction, currentTime }: UnitOfWork,
  reportId: string,
  email: string,
): Promise<void> {
  return updateReportRow(transaction, reportId, {
    lastFailedAt: currentTime,
    failedRecipients: sql`array_append(${omitEmail(savedReports.failedRecipients, email)}, ${email})`,
  });
}

/** Returns the changed reports. Without `facilityId` it covers every facility. */
export function deleteRecipient(
  executor: QueryExecutor,
  email: string,
  facilityId?: string,
): Promise<SavedReportRow[]> {
  const { recipients, failedRecipients } = savedReports;
  return executor
    .update(savedReports)
    .set({
      recipients: omitEmail(recipients, email),
      failedRecipients: omitEmail(failedRecipients, email),
    })
    .where(
      and(
        facilityId ? eq(savedReports.facilityId, facilityId) : undefined,
        or(arrayContains(recipients, [email]), arrayContains(failedRecipients, [email])),
      ),
    )
    .returning();
}

export async function cancelReportSchedules(
  executor: QueryExecutor,
  facilityId: string,
): Promise<void> {
  await executor
    .update(savedReports)
    .set({ recipients: [], failedRecipients: [], nextRunDate: null })
    .where(eq(savedReports.facilityId, facilityId));
}

/** The reports keep the location limit that `ownerId` has now. */
export async function clearOwner(executor: QueryExecutor, ownerId: string): Promise<void> {
  await executor
    .update(savedReports)
    .set({ ownerId: null, lastOwnerLocationIds: facilityUsers.locationIds })
    .from(facilityUsers)
    .where(and(eq(savedReports.ownerId, ownerId), eq(facilityUsers.id, ownerId)));
}

function omitEmail(arrayColumn: PgColumn, email: string): SQL {
  return sql`array_remove(${arrayColumn}, ${email})`;
}
