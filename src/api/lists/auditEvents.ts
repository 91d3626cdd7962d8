import type { AuditEvent, ExportAuditCsvApiArg } from "../generated";
import { useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export type AuditFilter = ExportAuditCsvApiArg;

/** Newest first. The sentences are in the account's locale, so an account change refetches them. */
export function useAuditEventList(filter: AuditFilter): ListResult<AuditEvent> {
  return usePagedList({ url: "/audit-events", params: filter, entityTypes: ["account"] });
}

/** Newest first. */
export function useVisitEventList(visitId: string): ListResult<AuditEvent> {
  return useCompleteList({
    url: `/visits/${visitId}/audit-events`,
    entityTypes: ["visit", "account"],
  });
}
