import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { countExpiringDocuments } from "../expiry/listExpiringDocuments.js";
import { getFacilityRow } from "../facilities/queries.js";
import { countReviewItems } from "./reviewQueue.js";
import type { ReviewCounts } from "./schemas.js";

export async function getReviewCounts({
  actor,
  clock,
  database,
}: RequestContext<AdminActor>): Promise<ReviewCounts> {
  const { timezone } = await getFacilityRow(database, actor.facilityId);
  const today = getLocalDate(clock.getCurrentTime(), timezone);

  const [pendingCount, expiringCount] = await Promise.all([
    countReviewItems(database, actor),
    countExpiringDocuments(database, actor.facilityId, today),
  ]);
  return { pendingCount, expiringCount };
}
