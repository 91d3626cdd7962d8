import { z } from "zod";
import { idSchema, instantSchema, localeSchema, nameSchema, roleSchema } from "../../schemas.js";

export const membershipSchema = z
  .object({
    id: idSchema.describe("For role employee, also the employee ID"),
    role: roleSchema,
    organizationId: idSchema.describe("The facility ID or the vendor ID"),
    organizationName: z.string(),
    timezone: z.string().nullable().describe("The facility's time zone; null for vendor roles"),
    locationIds: z.array(idSchema),
  })
  .meta({ id: "Membership" });

const pendingInvitationSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    organizationName: z.string(),
    expiresAt: instantSchema,
  })
  .meta({ id: "PendingInvitation" });

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    fullName: z.string().nullable(),
    locale: localeSchema,
    memberships: z.array(membershipSchema),
    invitations: z.array(pendingInvitationSchema),
  })
  .meta({ id: "Account" });

export const accountChangesSchema = z
  .object({ fullName: nameSchema, locale: localeSchema })
  .partial();

export type Membership = z.infer<typeof membershipSchema>;
export type PendingInvitation = z.infer<typeof pendingInvitationSchema>;
export type Account = z.infer<typeof accountSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
