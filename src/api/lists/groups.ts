import type { Group, ListGroupsApiArg } from "../generated";
import { type ListOptions, useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useGroupList(
  params: Pick<ListGroupsApiArg, "vendorId"> = {},
  options?: ListOptions,
): ListResult<Group> {
  return useCompleteList({ url: "/groups", params, entityTypes: ["group", "employee"] }, options);
}
