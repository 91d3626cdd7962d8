import type { ReactElement, ReactNode } from "react";
import { getVisibleData, type QueryResult } from "../../api/QueryResult";
import { ErrorState } from "./ErrorState";
import { OfflineBanner } from "./OfflineBanner";
import { Skeleton, type SkeletonShape } from "./Skeleton";

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and loaded states of `query`. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton {...skeleton} />
    );
  }

  return (
    <>
      <OfflineBanner query={query} />
      {children(data)}
    </>
  );
}
