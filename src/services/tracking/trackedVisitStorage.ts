import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PositionFix } from "../../api/generated";

const STORAGE_KEY = "trackedVisit";

export type PendingFix = PositionFix & { recordedAt: string };

export interface VisitReference {
  visitId: string;
  membershipId: string;
}

/** Stored outside Redux, because the location task also runs when the app is not open. */
export interface TrackedVisit extends VisitReference {
  lastSampleTimestamp: number;
  /** Oldest first. */
  pendingFixes: PendingFix[];
}

type TrackedVisitUpdate = (trackedVisit: TrackedVisit | null) => TrackedVisit | null;

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function readTrackedVisit(): Promise<TrackedVisit | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as TrackedVisit) : null;
}

/**
 * Resolves to false when `update` returned its argument. Updates run one at a time, because the
 * task and the app would otherwise overwrite each other's changes.
 */
export function updateTrackedVisit(update: TrackedVisitUpdate): Promise<boolean> {
  const result = lastUpdate.then(() => applyUpdate(update));
  lastUpdate = result.catch(() => undefined);
  return result;
}

async function applyUpdate(update: TrackedVisitUpdate): Promise<boolean> {
  const currentValue = await readTrackedVisit();
  const nextValue = update(currentValue);
  if (nextValue === currentValue) return false;

  if (nextValue) await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextValue));
  else await AsyncStorage.removeItem(STORAGE_KEY);
  return true;
}
