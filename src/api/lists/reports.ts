import { useMemo } from "react";
import {
  api,
  type PrintReportApiArg,
  type PrintReportPreviewApiArg,
  type ReportResult,
  type ReportRow,
  type SavedReport,
} from "../generated";
import { type ListOptions, usePagedList } from "../listQueries";
import { getVisibleData, type ListResult } from "../QueryResult";

export type UnsavedReportSource = PrintReportPreviewApiArg;

/** One period of a saved report, which has an `id`, or of an unsaved definition. */
export type ReportSource = PrintReportApiArg | UnsavedReportSource;

interface ReportRun {
  /** The first page, whose totals cover the whole report. */
  result: ReportResult | undefined;
  /** Like `result`, but keeps the previous period while another one loads. */
  latestResult: ReportResult | undefined;
  rowList: ListResult<ReportRow>;
}

export function buildOutputRequest(
  source: ReportSource,
  output: "run" | "csv" | "print",
): { path: string; params: object } {
  return "id" in source
    ? { path: `/reports/${source.id}/${output}`, params: { periodOffset: source.periodOffset } }
    : { path: `/report-preview/${output}`, params: source };
}

const { useReportPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    reportPages: build.infiniteQuery<ReportResult, ReportSource, string | null>({
      query: ({ queryArg, pageParam }) => {
        const { path, params } = buildOutputRequest(queryArg, "run");
        return { url: path, params: { ...params, cursor: pageParam } };
      },
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      // The server writes headers and cells in the language of the account.
      providesTags: [
        "account",
        "report",
        "visit",
        "booking",
        "employee",
        "facility",
        "group",
        "location",
        "vendor",
      ],
    }),
  }),
});

export function useReportList(): ListResult<SavedReport> {
  return usePagedList({
    url: "/reports",
    entityTypes: ["report", "facility", "location", "staff", "vendor"],
  });
}

export function useReportRun(source: ReportSource, options: ListOptions): ReportRun {
  const query = useReportPagesInfiniteQuery(source, options);
  const pages = getVisibleData(query)?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return {
    result: pages?.[0],
    latestResult: query.data?.pages[0],
    rowList: {
      ...query,
      currentData: rows,
      fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
    },
  };
}
