import type { LocationRow } from "../../db/schema/locations.js";
import type { VisitRow } from "../../db/schema/visits.js";
import { classifyPosition } from "../visits/classifyPosition.js";
import type { PositionFix } from "./schemas.js";

export type Geofence = Pick<LocationRow, "lat" | "lng" | "radiusM">;

type FixHistory = Pick<VisitRow, "decidedAt" | "lastFixAt" | "outsideFixCount">;

/** All that is kept of a fix. */
interface FixProgress {
  lastFixAt: Date;
  outsideFixCount: number;
}

/** Returns null when the fix is ignored: out of order, or too inaccurate to be certainly outside. */
export function applyFix(
  visit: FixHistory,
  geofence: Geofence,
  fix: PositionFix,
  currentTime: Date,
): FixProgress | null {
  if (fix.recordedAt && isOutOfOrder(visit, fix.recordedAt)) return null;

  const proximity = classifyPosition(geofence, fix);
  if (proximity === "unknown") return null;
  return {
    lastFixAt: fix.recordedAt ?? currentTime,
    outsideFixCount: proximity === "outside" ? visit.outsideFixCount + 1 : 0,
  };
}

function isOutOfOrder({ decidedAt, lastFixAt }: FixHistory, recordedAt: Date): boolean {
  const precedesGrant = decidedAt !== null && recordedAt < decidedAt;
  return precedesGrant || (lastFixAt !== null && recordedAt <= lastFixAt);
}
