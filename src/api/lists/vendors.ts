import type { VendorSummary } from "../generated";
import { useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useVendorList(): ListResult<VendorSummary> {
  return useCompleteList({ url: "/vendors", entityTypes: ["employee", "vendor"] });
}
