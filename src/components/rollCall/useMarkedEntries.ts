import { useState } from "react";
import type { MarkRollCallEntryApiArg, RollCallEntry } from "../../api/generated";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import { selectJsonRequests } from "../../redux/queue/queueSelectors";
import { enqueueJsonRequest } from "../../redux/queue/queueThunks";

type Mark = Required<MarkRollCallEntryApiArg["body"]>;

export interface MarkedEntry extends RollCallEntry {
  /** This device holds a mark that the server has not received. */
  isQueued: boolean;
  setSafe: (isSafe: boolean) => Promise<void>;
}

/** The stored entries with this device's marks applied. Every mark goes through the durable queue. */
export function useMarkedEntries<Entry extends RollCallEntry>(
  storedEntries: Entry[],
): (Entry & MarkedEntry)[] {
  const dispatch = useAppDispatch();
  const requests = useAppSelector(selectJsonRequests);
  const queuedBodies = new Map(requests.map(({ url, body }) => [url, body]));
  // A mark leaves the queue before the refetch returns it, so it is kept until its entry changes.
  const [marksByVersion, setMarksByVersion] = useState<Record<string, Mark>>({});

  return storedEntries.map((storedEntry) => {
    const url = `/roll-call-entries/${storedEntry.id}/mark`;
    const version = `${storedEntry.id}:${storedEntry.markedAt}`;
    const queuedMark = queuedBodies.get(url) as Mark | undefined;
    const entry = applyMark(storedEntry, queuedMark ?? marksByVersion[version]);

    function setSafe(isSafe: boolean): Promise<void> {
      const body = { isSafe, markedAt: getNextMarkedAt(entry) };
      setMarksByVersion((marks) => ({ ...marks, [version]: body }));
      return dispatch(enqueueJsonRequest({ method: "PUT", url, body, entityTypes: ["roll_call"] }));
    }

    return { ...entry, isQueued: queuedMark !== undefined, setSafe };
  });
}

/** As on the server, the mark with the newest `markedAt` wins. */
function applyMark<Entry extends RollCallEntry>(entry: Entry, mark: Mark | undefined): Entry {
  if (!mark || (entry.markedAt && entry.markedAt >= mark.markedAt)) return entry;
  return { ...entry, ...mark, markedByName: null };
}

/** Later than the mark that it replaces, even when this device's clock is behind. */
function getNextMarkedAt({ markedAt }: RollCallEntry): string {
  const earliestTime = markedAt ? Date.parse(markedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
