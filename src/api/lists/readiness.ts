import type { ListReadinessApiArg, Readiness } from "../generated";
import { type ListOptions, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useReadinessList(
  params: Omit<ListReadinessApiArg, "cursor"> = {},
  options?: ListOptions,
): ListResult<Readiness> {
  return usePagedList(
    {
      url: "/readiness",
      params,
      entityTypes: [
        "facility",
        "location",
        "vendor",
        "group",
        "employee",
        "document",
        "access_window",
        "access_override",
        "booking",
      ],
    },
    options,
  );
}
