import type { AccessOverride } from "../generated";
import { useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

/** The running and upcoming overrides. */
export function useAccessOverrideList(): ListResult<AccessOverride> {
  return useCompleteList({ url: "/access-overrides", entityTypes: ["access_override"] });
}
