import type { ExpiringDocument, ReviewItem } from "../generated";
import { type EntityType, useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

const ENTITY_TYPES: EntityType[] = ["document", "employee", "vendor"];

export function useReviewItemList(): ListResult<ReviewItem> {
  return usePagedList({ url: "/review-items", entityTypes: ENTITY_TYPES });
}

export function useExpiringDocumentList(): ListResult<ExpiringDocument> {
  return usePagedList({ url: "/expiring-documents", entityTypes: ENTITY_TYPES });
}

export function useVendorExpiringDocumentList(vendorId: string): ListResult<ExpiringDocument> {
  return useCompleteList({
    url: "/expiring-documents",
    params: { vendorId },
    entityTypes: ENTITY_TYPES,
  });
}
