import Fuse from "fuse.js";
import { useState } from "react";
import type { MarkedEntry } from "../../components/rollCall/useMarkedEntries";

const SEARCH_OPTIONS = {
  keys: ["employeeName", "vendorName"],
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
  shouldSort: false,
};

export interface EntryFilter {
  visibleEntries: MarkedEntry[];
  searchText: string;
  setSearchText: (searchText: string) => void;
  isUnaccountedOnly: boolean;
  setUnaccountedOnly: (isUnaccountedOnly: boolean) => void;
}

/**
 * `setUnaccountedOnly` hides the entries that are safe at that moment. One marked later stays, because
 * removing it would move another person's button under the user's finger.
 */
export function useEntryFilter(entries: MarkedEntry[]): EntryFilter {
  const [searchText, setSearchText] = useState("");
  const [hiddenIds, setHiddenIds] = useState<Set<string>>();
  const pattern = searchText.trim();
  const matches = pattern
    ? new Fuse(entries, SEARCH_OPTIONS).search(pattern).map(({ item }) => item)
    : entries;

  function setUnaccountedOnly(isUnaccountedOnly: boolean): void {
    const safeIds = entries.filter(({ isSafe }) => isSafe).map(({ id }) => id);
    setHiddenIds(isUnaccountedOnly ? new Set(safeIds) : undefined);
  }

  return {
    visibleEntries: matches.filter(({ id, isSafe }) => !isSafe || !hiddenIds?.has(id)),
    searchText,
    setSearchText,
    isUnaccountedOnly: hiddenIds !== undefined,
    setUnaccountedOnly,
  };
}
