import type { VisitFlag, VisitRow, VisitState } from "../../db/schema/visits.js";
import { addMilliseconds, HOUR_MS } from "../../utils/durations.js";

const OVERDUE_AFTER_MS = 14 * HOUR_MS;

export const OPEN_STATES: VisitState[] = ["requested", "granted"];
export const CHECKED_OUT_STATES: VisitState[] = ["checked_out", "auto_checked_out"];

export function isOpen({ state }: VisitRow): boolean {
  return OPEN_STATES.includes(state);
}

export function isCheckedOut({ state }: VisitRow): boolean {
  return CHECKED_OUT_STATES.includes(state);
}

export function getLatestFlag({ flags }: Pick<VisitRow, "flags">): VisitFlag | null {
  return flags.at(-1) ?? null;
}

export function isOverdue(
  { state, decidedAt }: Pick<VisitRow, "state" | "decidedAt">,
  currentTime: Date,
): boolean {
  if (state !== "granted" || decidedAt === null) return false;
  return currentTime > addMilliseconds(decidedAt, OVERDUE_AFTER_MS);
}
