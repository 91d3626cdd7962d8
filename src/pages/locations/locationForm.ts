import { object } from "yup";
import type { Location } from "../../api/generated";
import { createIntegerSchema, createNumberSchema, nameSchema } from "../../utils/validation";

const DEFAULT_RADIUS_M = 150;

export type LocationFormValues = Record<"name" | "lat" | "lng" | "radiusM", string>;

export const geofenceSchema = object({
  lat: createNumberSchema(-90, 90),
  lng: createNumberSchema(-180, 180),
  radiusM: createIntegerSchema(50, 2000),
});

export const locationSchema = geofenceSchema.shape({ name: nameSchema });

export function buildInitialValues(location: Location | undefined): LocationFormValues {
  return {
    name: location?.name ?? "",
    lat: String(location?.lat ?? ""),
    lng: String(location?.lng ?? ""),
    radiusM: String(location?.radiusM ?? DEFAULT_RADIUS_M),
  };
}
