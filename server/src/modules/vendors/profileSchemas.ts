import { z } from "zod";
import { emailSchema, idSchema, nameSchema } from "../../schemas.js";
import { inviteCodeSchema } from "../invitations/inviteCodes.js";

export const vendorProfileSchema = z
  .object({ id: idSchema, name: z.string(), contactEmail: z.string(), inviteCode: z.string() })
  .meta({ id: "VendorProfile" });

export const newVendorSchema = z.object({ name: nameSchema, contactEmail: emailSchema });

export const vendorChangesSchema = newVendorSchema.partial();

export const vendorJoinSchema = z.object({ inviteCode: inviteCodeSchema, fullName: nameSchema });

export type VendorProfile = z.infer<typeof vendorProfileSchema>;
export type NewVendor = z.infer<typeof newVendorSchema>;
export type VendorChanges = z.infer<typeof vendorChangesSchema>;
export type VendorJoin = z.infer<typeof vendorJoinSchema>;
