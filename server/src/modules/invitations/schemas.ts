import { z } from "zod";
import {
  emailSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  roleSchema,
} from "../../schemas.js";
import { locationIdsSchema } from "../staff/schemas.js";

export const invitationSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: roleSchema,
    locationIds: z.array(idSchema),
    employeeId: idSchema.nullable(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: "Invitation" });

export const newInvitationSchema = z.object({
  email: emailSchema.describe("For role employee, the address of an enrolled employee"),
  role: roleSchema,
  locationIds: locationIdsSchema.default([]),
});

export const invitationQuerySchema = pageQuerySchema.extend({
  employeeId: idSchema.optional().describe("Without it, the invitations of staff are listed"),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type NewInvitation = z.infer<typeof newInvitationSchema>;
export type InvitationQuery = z.infer<typeof invitationQuerySchema>;
