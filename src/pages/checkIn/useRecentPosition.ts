import * as Location from "expo-location";
import { useEffect, useState } from "react";
import type { Coordinates } from "../../services/devicePosition";

const MAX_POSITION_AGE_MS = 60_000;

/** `maximumAge` applies to browsers, and `mayShowUserSettingsDialog` to Android. */
const POSITION_OPTIONS = { maximumAge: MAX_POSITION_AGE_MS, mayShowUserSettingsDialog: false };

interface Position extends Coordinates {
  accuracyM?: number;
}

/** The device's position, once it is known. It never prompts for a permission. */
export function useRecentPosition(): Position | undefined {
  const [position, setPosition] = useState<Position>();

  useEffect(() => {
    // The position is optional, so a failure such as disabled location services is not reported.
    findRecentPosition().then(setPosition, () => setPosition(undefined));
  }, []);

  return position;
}

async function findRecentPosition(): Promise<Position | undefined> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return undefined;

  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? undefined };
}
