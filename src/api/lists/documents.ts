import type { Document, ListDocumentsApiArg } from "../generated";
import { type EntityType, type ListOptions, useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

type DocumentFilter = Omit<ListDocumentsApiArg, "cursor" | "limit">;

const ENTITY_TYPES: EntityType[] = ["document", "employee", "vendor"];

/** Newest first, one page at a time. */
export function useDocumentList(
  params: DocumentFilter,
  options?: ListOptions,
): ListResult<Document> {
  return usePagedList({ url: "/documents", params, entityTypes: ENTITY_TYPES }, options);
}

/** Every document of one vendor or employee, newest first. */
export function useOwnerDocumentList(ownerId: string): ListResult<Document> {
  return useCompleteList({ url: "/documents", params: { ownerId }, entityTypes: ENTITY_TYPES });
}
