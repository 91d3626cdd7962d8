import type { Location } from "../generated";
import { type ListOptions, useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useLocationList(options?: ListOptions): ListResult<Location> {
  return useCompleteList({ url: "/locations", entityTypes: ["location"] }, options);
}
