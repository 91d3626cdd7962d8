import * as Location from "expo-location";
import type { ApiError } from "../api/ApiError";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Without `maximumAge`, a browser returns a cached position of any age. Phones ignore it. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 10_000 };

/** Asks for the foreground permission if needed. Returns null when it is denied. */
export async function requestDevicePosition(): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;

  const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS).catch(
    (error: unknown) => {
      throw {
        status: null,
        code: "position_unavailable",
        message: String(error),
      } satisfies ApiError;
    },
  );
  return { lat: coords.latitude, lng: coords.longitude };
}
