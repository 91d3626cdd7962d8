import { useEffect } from "react";
import type { ListReadinessApiArg, Readiness } from "../../../api/generated";
import { useReadinessList } from "../../../api/lists/readiness";
import type { ListResult } from "../../../api/QueryResult";
import { listCredentialFailures } from "../../../utils/describeReadiness";

interface FacilityReadiness {
  list: ListResult<Readiness>;
  /** Holds the failures of company documents, if any, so that they are listed only once. */
  companySubject?: Readiness;
}

export function useFacilityReadiness(
  params: Pick<ListReadinessApiArg, "facilityId" | "date">,
  isBlockedOnly: boolean,
): FacilityReadiness {
  const list = useReadinessList(params);
  const { currentData: rows, fetchNextPage, isFetching, error } = list;

  // The server cannot filter by outcome, so the filter needs every page.
  useEffect(() => {
    if (isBlockedOnly && !isFetching && !error) fetchNextPage?.();
  }, [isBlockedOnly, isFetching, error, fetchNextPage, rows]);

  const visibleRows = isBlockedOnly ? rows?.filter(isBlocked) : rows;
  const isSearching = visibleRows?.length === 0 && fetchNextPage !== undefined;
  const [firstRow] = rows ?? [];
  const failures = firstRow?.failures.filter(({ ownerType }) => ownerType === "vendor") ?? [];

  return {
    list: { ...list, currentData: isSearching ? undefined : visibleRows },
    companySubject: firstRow && failures.length > 0 ? { ...firstRow, failures } : undefined,
  };
}

function isBlocked({ failures }: Readiness): boolean {
  return listCredentialFailures(failures).length > 0;
}
