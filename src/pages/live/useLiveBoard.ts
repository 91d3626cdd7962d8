import { type Overview, useGetOverviewQuery, type OnSiteVisit } from "../../api/generated";
import { useOnSiteVisitList } from "../../api/lists/visits";
import { combineQueries, getVisibleData, type ListResult } from "../../api/QueryResult";

/** The 14-hour flag and the hourly figures change with time alone, which emits no event. */
export const REFRESH_INTERVAL_MS = 60_000;

interface LiveBoard {
  overview: Overview | undefined;
  /** The people on site. Its loading and error states cover `overview` too. */
  visitList: ListResult<OnSiteVisit>;
}

export function useLiveBoard(locationId: string | undefined): LiveBoard {
  const options = { pollingInterval: REFRESH_INTERVAL_MS };
  const overviewQuery = useGetOverviewQuery({ locationId }, options);
  const visitList = useOnSiteVisitList({ locationId }, options);
  const combinedQuery = combineQueries(visitList, overviewQuery);

  return {
    // The previous location's figures hold the layout in position while the next one's load.
    overview: overviewQuery.isFetching ? overviewQuery.data : getVisibleData(overviewQuery),
    visitList: {
      ...combinedQuery,
      currentData: combinedQuery.currentData?.[0],
      fetchNextPage: visitList.fetchNextPage,
    },
  };
}
