import type { Visit } from "../api/generated";
import { useCompleteVisitList } from "../api/lists/visits";
import type { ListResult } from "../api/QueryResult";

/** The signed-in employee's open visits: at most one per facility. */
export function useOpenVisitList(): ListResult<Visit> {
  return useCompleteVisitList({ state: ["requested", "granted"] });
}
