import { isApiError } from "./ApiError";

/** The part of an RTK Query hook result that the shared screen components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export interface ListResult<Item> extends QueryResult<Item[]> {
  /** Present while a paged list has a further page. */
  fetchNextPage?: () => unknown;
}

/** Joins two results into one that has data when both do. */
export function combineQueries<First, Second>(
  first: QueryResult<First>,
  second: QueryResult<Second>,
): QueryResult<[First, Second]> {
  return {
    currentData:
      first.currentData === undefined || second.currentData === undefined
        ? undefined
        : [first.currentData, second.currentData],
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    fulfilledTimeStamp: first.fulfilledTimeStamp,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

/** Cached data outlasts a failed refresh, unless the server has withdrawn access to it. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  const isAccessWithdrawn = isApiError(error) && (error.status === 403 || error.status === 404);
  return isAccessWithdrawn ? undefined : currentData;
}
