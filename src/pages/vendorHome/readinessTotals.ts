import type { ReadinessTotal } from "../../api/generated";

export interface ReadinessCounts extends Omit<ReadinessTotal, "facilityId" | "facilityName"> {
  /** Employees kept out by something other than a day without access hours. */
  blockedCount: number;
}

export function getReadinessCounts(totals: ReadinessTotal[], facilityId: string): ReadinessCounts {
  const total = totals.find((candidate) => candidate.facilityId === facilityId);
  const { employeeCount = 0, clearedCount = 0, unscheduledCount = 0 } = total ?? {};
  const blockedCount = employeeCount - clearedCount - unscheduledCount;
  return { employeeCount, clearedCount, unscheduledCount, blockedCount };
}
