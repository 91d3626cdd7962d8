import type { AccessWindow, ListAccessWindowsApiArg } from "../generated";
import { type ListOptions, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useAccessWindowList(
  params: Pick<ListAccessWindowsApiArg, "vendorId" | "locationId">,
  options?: ListOptions,
): ListResult<AccessWindow> {
  return usePagedList(
    {
      url: "/access-windows",
      params,
      entityTypes: ["access_window", "location", "facility", "vendor", "employee", "group"],
    },
    options,
  );
}
