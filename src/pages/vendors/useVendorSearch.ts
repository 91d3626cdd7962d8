import Fuse from "fuse.js";
import { useMemo } from "react";
import type { VendorSummary } from "../../api/generated";

const SEARCH_OPTIONS = {
  keys: ["name"],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** The vendors whose name resembles `searchText`, best match first; all of them for empty text. */
export function useVendorSearch(
  vendors: VendorSummary[] | undefined,
  searchText: string,
): VendorSummary[] | undefined {
  // Not deferred: FlashList changes its layouts while rendering, and throws if that is interrupted.
  const pattern = searchText.trim();
  const searchIndex = useMemo(() => vendors && new Fuse(vendors, SEARCH_OPTIONS), [vendors]);

  return useMemo(
    () => (pattern === "" ? vendors : searchIndex?.search(pattern).map(({ item }) => item)),
    [pattern, searchIndex, vendors],
  );
}
