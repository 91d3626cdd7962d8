import { z } from "zod";
import { resourceKindEnum } from "../../db/schema/locations.js";
import { idSchema, latitudeSchema, longitudeSchema, nameSchema } from "../../schemas.js";

const radiusSchema = z.int().min(50).max(2000);

export const resourceKindSchema = z.enum(resourceKindEnum.enumValues).meta({ id: "ResourceKind" });

export const resourceSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    kind: resourceKindSchema,
    label: z.string(),
    active: z.boolean(),
  })
  .meta({ id: "Resource" });

export const locationSchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.int(),
    active: z.boolean(),
    qrToken: z.string().optional().describe("Sent to facility admins only"),
    resources: z.array(resourceSchema),
  })
  .meta({ id: "Location" });

export const newLocationSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: radiusSchema.optional(),
});

export const locationChangesSchema = newLocationSchema.extend({ active: z.boolean() }).partial();

export const newResourceSchema = z.object({
  locationId: idSchema,
  kind: resourceKindSchema,
  label: nameSchema,
});

export const resourceChangesSchema = z.object({ label: nameSchema, active: z.boolean() }).partial();

export const mapSettingsSchema = z.object({
  tileUrl: z.string().nullable(),
  tileAttribution: z.string().nullable(),
});

export type Resource = z.infer<typeof resourceSchema>;
export type Location = z.infer<typeof locationSchema>;
export type NewLocation = z.infer<typeof newLocationSchema>;
export type LocationChanges = z.infer<typeof locationChangesSchema>;
export type NewResource = z.infer<typeof newResourceSchema>;
export type ResourceChanges = z.infer<typeof resourceChangesSchema>;
