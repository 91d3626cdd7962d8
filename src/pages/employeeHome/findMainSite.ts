import type { Readiness } from "../../api/generated";

/** The facility that the employee most likely visits next. */
export function findMainSite(
  sites: Readiness[],
  lastFacilityId: string | undefined,
): Readiness | undefined {
  const criteria: ((site: Readiness) => boolean)[] = [
    ({ assignments }) => assignments.length > 0,
    ({ canEnterNow }) => canEnterNow,
    ({ isCleared }) => isCleared,
    ({ hours }) => hours.length > 0,
    ({ facilityId }) => facilityId === lastFacilityId,
  ];

  let candidates = sites;
  for (const criterion of criteria) {
    if (candidates.some(criterion)) candidates = candidates.filter(criterion);
  }
  return candidates[0];
}
