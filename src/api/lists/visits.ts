import type { ListOnSiteVisitsApiArg, ListVisitsApiArg, OnSiteVisit, Visit } from "../generated";
import { type EntityType, type ListOptions, useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export type VisitFilter = Omit<ListVisitsApiArg, "cursor">;

const ENTITY_TYPES: EntityType[] = ["visit", "booking", "employee", "location"];

/** Newest first. */
export function useVisitList(filter: VisitFilter, options?: ListOptions): ListResult<Visit> {
  return usePagedList({ url: "/visits", params: filter, entityTypes: ENTITY_TYPES }, options);
}

/** Newest first. Only for filters that match few visits, such as the undecided ones. */
export function useCompleteVisitList(
  filter: VisitFilter,
  options?: ListOptions,
): ListResult<Visit> {
  return useCompleteList({ url: "/visits", params: filter, entityTypes: ENTITY_TYPES }, options);
}

/** Latest check-in first. */
export function useOnSiteVisitList(
  filter: Omit<ListOnSiteVisitsApiArg, "cursor">,
  options?: ListOptions,
): ListResult<OnSiteVisit> {
  return usePagedList({ url: "/live-board", params: filter, entityTypes: ENTITY_TYPES }, options);
}
