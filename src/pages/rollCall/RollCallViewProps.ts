import type { RollCall } from "../../api/generated";
import type { QueryResult } from "../../api/QueryResult";

export interface RollCallViewProps {
  rollCall: RollCall;
  query: QueryResult<RollCall>;
}
