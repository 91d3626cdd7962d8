import type { OwnRollCallEntry, RollCallSummary } from "../generated";
import { useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

/** Newest first. */
export function useRollCallList(): ListResult<RollCallSummary> {
  return usePagedList({ url: "/roll-calls", entityTypes: ["roll_call"] });
}

/** The signed-in employee's entries in the roll calls that have not ended. */
export function useOwnRollCallEntryList(): ListResult<OwnRollCallEntry> {
  return useCompleteList({ url: "/roll-call-entries", entityTypes: ["roll_call"] });
}
