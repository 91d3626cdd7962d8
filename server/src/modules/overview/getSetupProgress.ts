import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { getSingleRow } from "../../db/getSingleRow.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { facilities, facilityUsers } from "../../db/schema/facilities.js";
import { invitations } from "../../db/schema/invitations.js";
import { locations } from "../../db/schema/locations.js";
import { accessWindows } from "../../db/schema/schedule.js";
import { visits } from "../../db/schema/visits.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { hasLocationLimit } from "../auth/locationLimit.js";
import { CHECKED_OUT_STATES } from "../visits/visitStates.js";
import type { SetupProgress } from "./schemas.js";

/** Null after the last step or the first granted visit, and for an admin who may not do the steps. */
export async function getSetupProgress({
  actor,
  clock,
  database,
}: RequestContext<AdminActor>): Promise<SetupProgress | null> {
  if (hasLocationLimit(actor)) return null;

  function buildRowExists(
    table: PgTable & { facilityId: PgColumn },
    ...conditions: SQL[]
  ): SQL<boolean> {
    const condition = and(eq(table.facilityId, actor.facilityId), ...conditions);
    return sql`exists (select from ${table} where ${condition})`;
  }

  const hasOfficer = buildRowExists(facilityUsers, eq(facilityUsers.role, "security"));
  const hasOfficerInvitation = buildRowExists(
    invitations,
    eq(invitations.role, "security"),
    gt(invitations.expiresAt, clock.getCurrentTime()),
  );
  const { hasGrantedVisit, ...progress } = getSingleRow(
    await database
      .select({
        hasLocation: buildRowExists(locations),
        hasVendor: buildRowExists(facilityVendors),
        hasSecurityOfficer: sql<boolean>`${hasOfficer} or ${hasOfficerInvitation}`,
        hasAccessWindow: buildRowExists(accessWindows),
        hasGrantedVisit: buildRowExists(
          visits,
          inArray(visits.state, ["granted", ...CHECKED_OUT_STATES]),
        ),
      })
      .from(facilities)
      .where(eq(facilities.id, actor.facilityId)),
  );
  return hasGrantedVisit || Object.values(progress).every(Boolean) ? null : progress;
}
