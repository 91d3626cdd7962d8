import type { RequestContext } from "../../dependencies.js";
import { toDate, toZonedDateTime } from "../../utils/zonedTime.js";
import { getReviewCounts } from "../approvals/getReviewCounts.js";
import type { AdminActor, FacilityActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { limitActorToLocation } from "../locations/limitActorToLocation.js";
import { getSetupProgress } from "./getSetupProgress.js";
import { countAlarms, countOnSite, countUndecidedVisits, sampleOnSiteCounts } from "./queries.js";
import type { AdminOverview, Overview } from "./schemas.js";

const SAMPLE_COUNT = 8;

export async function getOverview(
  context: RequestContext<FacilityActor>,
  locationId: string | undefined,
): Promise<Overview> {
  const { actor, clock, database } = context;
  const filteredActor = await limitActorToLocation(database, actor, locationId);

  const { timezone } = await getFacilityRow(database, actor.facilityId);
  const localTime = toZonedDateTime(clock.getCurrentTime(), timezone);
  const firstHour = localTime
    .round({ smallestUnit: "hour", roundingMode: "floor" })
    .subtract({ hours: SAMPLE_COUNT - 1 });
  const sampleTimes = Array.from({ length: SAMPLE_COUNT }, (_value, hours) =>
    toDate(firstHour.add({ hours })),
  );

  const [onSite, onSiteByHour, waitingCount, alarmCount, admin] = await Promise.all([
    countOnSite(database, filteredActor),
    sampleOnSiteCounts(database, filteredActor, sampleTimes),
    countUndecidedVisits(database, actor),
    countAlarms(database, filteredActor, toDate(localTime.startOfDay())),
    actor.role === "admin" ? getAdminOverview({ ...context, actor }) : undefined,
  ]);
  return { ...onSite, onSiteByHour, waitingCount, alarmCount, admin };
}

async function getAdminOverview(context: RequestContext<AdminActor>): Promise<AdminOverview> {
  const [reviewCounts, setup] = await Promise.all([
    getReviewCounts(context),
    getSetupProgress(context),
  ]);
  return { ...reviewCounts, setup };
}
