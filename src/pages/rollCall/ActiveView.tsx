import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { RollCallEntry } from "../../api/generated";
import { ListHeading } from "../../components/ListHeading";
import { type MarkedEntry, useMarkedEntries } from "../../components/rollCall/useMarkedEntries";
import { ListScreen } from "../../components/screen/ListScreen";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useDisclosure } from "../../hooks/useDisclosure";
import { EndButton } from "./EndButton";
import { EntryCard } from "./EntryCard";
import { EntryFilterFields } from "./EntryFilterFields";
import { NoEntriesState } from "./NoEntriesState";
import { OtherLocationsBanner } from "./OtherLocationsBanner";
import { ProgressCard } from "./ProgressCard";
import type { RollCallViewProps } from "./RollCallViewProps";
import { useEntryFilter } from "./useEntryFilter";

export function ActiveView({ rollCall, query }: RollCallViewProps): ReactElement {
  const { t } = useTranslation();
  const entries = useMarkedEntries(rollCall.entries);
  const filter = useEntryFilter(entries);
  const undoSheet = useDisclosure();
  const [undoEntryId, setUndoEntryId] = useState<string>();
  const undoEntry = entries.find(({ id }) => id === undoEntryId);
  const otherLocationsSafeCount = rollCall.safeCount - countSafeEntries(rollCall.entries);
  const safeCount = otherLocationsSafeCount + countSafeEntries(entries);
  // The matches of a search get all of the space above the keyboard.
  const isSearching = filter.searchText !== "";

  function describeVendorProgress(vendorId: string): string {
    const vendorEntries = entries.filter((entry) => entry.vendorId === vendorId);
    return t("rollCall.progress", {
      safeCount: countSafeEntries(vendorEntries),
      entryCount: vendorEntries.length,
    });
  }

  function openUndoSheet(entryId: string): void {
    setUndoEntryId(entryId);
    undoSheet.open();
  }

  function renderEntry(entry: MarkedEntry, index: number): ReactElement {
    const isFirstOfVendor = filter.visibleEntries[index - 1]?.vendorId !== entry.vendorId;
    return (
      <>
        {isFirstOfVendor && (
          <ListHeading title={entry.vendorName} detail={describeVendorProgress(entry.vendorId)} />
        )}
        <EntryCard entry={entry} onUndo={() => openUndoSheet(entry.id)} />
      </>
    );
  }

  return (
    <>
      <ListScreen
        title={t("rollCall.title")}
        subtitle={t("rollCall.progress", { safeCount, entryCount: rollCall.entryCount })}
        listHeader={
          <>
            {!isSearching && <ProgressCard rollCall={{ ...rollCall, safeCount }} />}
            <OtherLocationsBanner rollCall={rollCall} />
            {entries.length > 0 && <EntryFilterFields filter={filter} />}
          </>
        }
        list={{ ...query, currentData: filter.visibleEntries }}
        renderItem={renderEntry}
        emptyState={entries.length > 0 ? <NoResultsState /> : <NoEntriesState />}
        footer={!isSearching && <EndButton rollCall={{ ...rollCall, safeCount }} />}
      />
      <ConfirmSheet
        control={undoSheet}
        title={t("rollCall.active.undoTitle", { name: undoEntry?.employeeName ?? "" })}
        message={t("rollCall.active.undoMessage")}
        confirmLabel={t("rollCall.active.undoConfirm")}
        onConfirm={() => undoEntry?.setSafe(false)}
      />
    </>
  );
}

function countSafeEntries(entries: RollCallEntry[]): number {
  return entries.filter(({ isSafe }) => isSafe).length;
}
