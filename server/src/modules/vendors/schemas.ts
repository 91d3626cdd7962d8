import { z } from "zod";
import { facilityVendorStatusEnum } from "../../db/schema/approvals.js";
import { emailSchema, idSchema, nameSchema } from "../../schemas.js";
import { vendorLockSchema } from "../expiry/schemas.js";
import { inviteCodeSchema } from "../invitations/inviteCodes.js";

const vendorStatusSchema = z.enum(facilityVendorStatusEnum.enumValues).meta({ id: "VendorStatus" });

const employeeCountSchema = z
  .int()
  .describe("Enabled employees; for a facility, only those submitted to it");

const vendorFacilitySchema = z
  .object({
    facilityId: idSchema,
    name: z.string(),
    timezone: z.string(),
    status: vendorStatusSchema,
    reason: z.string().nullable(),
  })
  .meta({ id: "VendorFacility" });

export const vendorSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    employeeCount: employeeCountSchema,
    status: vendorStatusSchema.optional().describe("Sent to facility admins only"),
  })
  .meta({ id: "VendorSummary" });

export const vendorSchema = z
  .object({
    ...vendorSummarySchema.shape,
    contactEmail: z.string(),
    groupCount: z.int().describe("The groups to which the counted employees belong"),
    reason: z.string().nullish().describe("Sent to facility admins only"),
    lock: vendorLockSchema.optional().describe("Sent to facility admins while status is locked"),
    inviteCode: z.string().optional().describe("Sent to vendor admins only"),
    facilities: z.array(vendorFacilitySchema).optional().describe("Sent to vendor admins only"),
  })
  .meta({ id: "Vendor" });

export const vendorProfileSchema = z
  .object({ id: idSchema, name: z.string(), contactEmail: z.string(), inviteCode: z.string() })
  .meta({ id: "VendorProfile" });

export const newVendorSchema = z.object({ name: nameSchema, contactEmail: emailSchema });

export const vendorChangesSchema = newVendorSchema.partial();

export const vendorJoinSchema = z.object({ inviteCode: inviteCodeSchema, fullName: nameSchema });

export type VendorFacility = z.infer<typeof vendorFacilitySchema>;
export type VendorSummary = z.infer<typeof vendorSummarySchema>;
export type Vendor = z.infer<typeof vendorSchema>;
export type VendorProfile = z.infer<typeof vendorProfileSchema>;
export type NewVendor = z.infer<typeof newVendorSchema>;
export type VendorChanges = z.infer<typeof vendorChangesSchema>;
export type VendorJoin = z.infer<typeof vendorJoinSchema>;
