import type { QueryExecutor } from "../../db/client.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import {
  type LockableLink,
  type LockScope,
  selectLapsedDocuments,
  selectLockableLinks,
} from "./queries.js";

interface LockChange {
  facilityId: string;
  vendorId: string;
  /** Null lifts the lock. */
  lapsedDocumentId: string | null;
}

/** The links in `scope` whose stored lock differs from what their documents imply. */
export async function listLockChanges(
  executor: QueryExecutor,
  scope: LockScope,
  currentTime: Date,
): Promise<LockChange[]> {
  const lapsesByFacilityId = new Map<string, Map<string, string>>();
  const changes: LockChange[] = [];

  for (const link of await selectLockableLinks(executor, scope)) {
    const { facilityId, vendorId, timezone } = link;
    const lapses =
      lapsesByFacilityId.get(facilityId) ??
      (await loadLapses(executor, { ...scope, facilityId }, getLocalDate(currentTime, timezone)));
    lapsesByFacilityId.set(facilityId, lapses);

    const lapsedDocumentId = lapses.get(vendorId) ?? null;
    if (!isUpToDate(link, lapsedDocumentId))
      changes.push({ facilityId, vendorId, lapsedDocumentId });
  }
  return changes;
}

/** Maps a vendor ID to the ID of the document that its lock names. */
async function loadLapses(
  executor: QueryExecutor,
  scope: LockScope,
  today: string,
): Promise<Map<string, string>> {
  const lapses = new Map<string, string>();
  for (const { id, vendorId } of await selectLapsedDocuments(executor, scope, today)) {
    if (!lapses.has(vendorId)) lapses.set(vendorId, id);
  }
  return lapses;
}

function isUpToDate(link: LockableLink, lapsedDocumentId: string | null): boolean {
  const expectedStatus = lapsedDocumentId ? "locked" : "approved";
  return link.status === expectedStatus && link.lapsedDocumentId === lapsedDocumentId;
}
