import { useMemo } from "react";
import { type addTagTypes, api } from "./generated";
import type { ListResult } from "./QueryResult";

const MAX_PAGE_SIZE = 100;

export type EntityType = (typeof addTagTypes)[number];

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface ListRequest {
  url: string;
  params?: object;
  /** A change to one of these types refetches the list. */
  entityTypes: EntityType[];
}

export interface ListOptions {
  skip?: boolean;
  pollingInterval?: number;
}

// Code generation has no queries that span pages, so these two serve every list route.
const { usePagedListInfiniteQuery, useCompleteListQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pagedList: build.infiniteQuery<Page, ListRequest, string | null>({
      query: ({ queryArg: { url, params }, pageParam }) => ({
        url,
        params: { ...params, cursor: pageParam },
      }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags: (_result, _error, { entityTypes }) => entityTypes,
    }),

    completeList: build.query<unknown[], ListRequest>({
      queryFn: async ({ url, params }, _queryApi, _extraOptions, sendRequest) => {
        const items: unknown[] = [];
        let cursor: string | null = null;
        do {
          const response = await sendRequest({
            url,
            params: { ...params, cursor, limit: MAX_PAGE_SIZE },
          });
          if (response.error) return { error: response.error };
          const page = response.data as Page;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: items };
      },
      providesTags: (_result, _error, { entityTypes }) => entityTypes,
    }),
  }),
});

/** Loads one page at a time. */
export function usePagedList<Item>(request: ListRequest, options?: ListOptions): ListResult<Item> {
  const result = usePagedListInfiniteQuery(request, options);
  const pages = result.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items as Item[]), [pages]);
  return {
    ...result,
    currentData: items,
    fetchNextPage: result.hasNextPage ? result.fetchNextPage : undefined,
  };
}

/** Loads every page, for pickers and for lists that are searched on the device. */
export function useCompleteList<Item>(
  request: ListRequest,
  options?: ListOptions,
): ListResult<Item> {
  const result = useCompleteListQuery(request, options);
  return { ...result, currentData: result.currentData as Item[] | undefined };
}
