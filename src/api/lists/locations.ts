import type { Location } from "../generated";
import { useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useLocationList(): ListResult<Location> {
  return useCompleteList({ url: "/locations", entityTypes: ["location"] });
}
