import { useGetVendorQuery, type Vendor } from "../api/generated";
import type { QueryResult } from "../api/QueryResult";
import { useMembership } from "./useMembership";

/** For screens of the role vendor_admin. */
export function useOwnVendorQuery(): QueryResult<Vendor> {
  return useGetVendorQuery({ id: useMembership().organizationId });
}
