import type { LocationObject } from "expo-location";

export const SAMPLE_INTERVAL_MS = 5 * 60_000;

/** Without it, a fix that Android delivers slightly early would double the interval. */
const SAMPLE_TOLERANCE_MS = 30_000;

/** Keeps one location per interval, oldest first. Neither platform guarantees `timeInterval`. */
export function sampleLocations(
  locations: LocationObject[],
  lastSampleTimestamp: number,
): LocationObject[] {
  const oldestFirst = [...locations].sort((first, second) => first.timestamp - second.timestamp);
  const samples: LocationObject[] = [];

  for (const candidate of oldestFirst) {
    const elapsedMs = candidate.timestamp - (samples.at(-1)?.timestamp ?? lastSampleTimestamp);
    if (elapsedMs >= SAMPLE_INTERVAL_MS - SAMPLE_TOLERANCE_MS) samples.push(candidate);
  }
  return samples;
}
