import { z } from "zod";
import { facilityEmployeeStatusEnum } from "../../db/schema/approvals.js";
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from "../../schemas.js";

const MAX_BATCH_SIZE = 500;

export const employeeStatusSchema = z
  .enum(["invited", ...facilityEmployeeStatusEnum.enumValues, "disabled"])
  .meta({ id: "EmployeeStatus" });

const employeeFacilitySchema = z
  .object({
    facilityId: idSchema,
    name: z.string(),
    status: employeeStatusSchema,
    reason: z.string().nullable(),
  })
  .meta({ id: "EmployeeFacility" });

export const employeeSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    vendorId: idSchema,
    vendorName: z.string(),
    groupId: idSchema.nullable(),
    groupName: z.string().nullable(),
    portraitId: idSchema.nullable(),
    status: employeeStatusSchema
      .optional()
      .describe("An admin's own facility; for vendor roles the most urgent. Not sent to security"),
    reason: z
      .string()
      .nullable()
      .optional()
      .describe("Sent to facility admins only. With status pending, the earlier rejection"),
    email: z.string().nullable().optional().describe("Sent to vendor roles only"),
    portraitCreatedAt: instantSchema.nullable().optional().describe("Sent to vendor roles only"),
    hasAccount: z.boolean().optional().describe("Sent to vendor roles only"),
    facilities: z.array(employeeFacilitySchema).optional().describe("Sent to vendor roles only"),
  })
  .meta({ id: "Employee" });

export const employeeQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  vendorId: idSchema.optional(),
  groupId: idSchema.optional(),
  status: employeeStatusSchema.optional(),
  isDisabled: z.stringbool().optional(),
});

export const unsubmittedQuerySchema = pageQuerySchema.extend({
  facilityId: idSchema,
  groupId: idSchema.optional(),
});

export const newEmployeeSchema = z.object({
  fullName: nameSchema,
  email: emailSchema.nullable().optional(),
  groupId: idSchema.nullable().optional(),
});

export const employeeChangesSchema = newEmployeeSchema.partial();

export const submissionSchema = z.object({ facilityId: idSchema });

export const batchSubmissionSchema = submissionSchema.extend({
  employeeIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE),
});

export const batchSubmissionResultSchema = z.object({ submittedCount: z.int() });

export type EmployeeStatus = z.infer<typeof employeeStatusSchema>;
export type Employee = z.infer<typeof employeeSchema>;
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>;
export type UnsubmittedQuery = z.infer<typeof unsubmittedQuerySchema>;
export type NewEmployee = z.infer<typeof newEmployeeSchema>;
export type EmployeeChanges = z.infer<typeof employeeChangesSchema>;
export type BatchSubmission = z.infer<typeof batchSubmissionSchema>;
export type BatchSubmissionResult = z.infer<typeof batchSubmissionResultSchema>;
