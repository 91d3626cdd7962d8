import { z } from "zod";
import { AUDIT_ACTIONS } from "../../db/schema/auditEvents.js";
import {
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
} from "../../schemas.js";
import { AUDIT_CATEGORIES } from "./categories.js";

const auditCategorySchema = z.enum(AUDIT_CATEGORIES).meta({ id: "AuditCategory" });

export const auditEventSchema = z
  .object({
    id: idSchema,
    action: z.enum(AUDIT_ACTIONS).meta({ id: "AuditAction" }),
    category: auditCategorySchema,
    actorName: z.string().nullable().describe("Null for a change that no user made"),
    subjectId: idSchema,
    subjectName: z.string(),
    locationName: z.string().nullable(),
    sentence: z.string().describe("What happened, in the reader's locale"),
    note: z
      .string()
      .nullable()
      .describe("The reason or the changed fields, in the reader's locale"),
    createdAt: instantSchema,
  })
  .meta({ id: "AuditEvent" });

export const auditFilterSchema = z.object({
  category: auditCategorySchema.optional(),
  search: searchSchema.optional().describe("Word prefixes of the actor's or subject's name"),
  fromDate: dateSchema.optional().describe("Inclusive, in facility time"),
  toDate: dateSchema.optional().describe("Inclusive, in facility time"),
});

export const auditQuerySchema = pageQuerySchema.extend(auditFilterSchema.shape);

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type AuditFilter = z.infer<typeof auditFilterSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
