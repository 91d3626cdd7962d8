import { z } from "zod";
import {
  cancelReasonEnum,
  denyReasonCodeEnum,
  proximityEnum,
  visitFlagEnum,
  visitStateEnum,
} from "../../db/schema/visits.js";
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  reasonSchema,
  textSchema,
} from "../../schemas.js";
import { accessFailureSchema, credentialSchema, matchedHoursSchema } from "../access/schemas.js";
import { assignmentSchema } from "../bookings/schemas.js";

/** The capacity of the largest QR code, so that any scanned code is valid input. */
const MAX_QR_TEXT_LENGTH = 7089;

const visitStateSchema = z.enum(visitStateEnum.enumValues).meta({ id: "VisitState" });
const denyReasonCodeSchema = z.enum(denyReasonCodeEnum.enumValues).meta({ id: "DenyReasonCode" });
const cancelReasonSchema = z.enum(cancelReasonEnum.enumValues).meta({ id: "CancelReason" });
const proximitySchema = z.enum(proximityEnum.enumValues).meta({ id: "Proximity" });
const visitFlagSchema = z.enum(visitFlagEnum.enumValues).meta({ id: "VisitFlag" });
const noPassReasonSchema = z
  .enum(["other_location", "overdue", "check_failed"])
  .meta({ id: "NoPassReason" });

export const visitSchema = z
  .object({
    id: idSchema,
    state: visitStateSchema,
    facilityId: idSchema,
    facilityName: z.string(),
    timezone: z.string(),
    locationId: idSchema,
    locationName: z.string(),
    vendorId: idSchema,
    vendorName: z.string(),
    employeeId: idSchema,
    employeeName: z.string(),
    groupName: z.string().nullable(),
    portraitId: idSchema.nullable(),
    failures: z.array(accessFailureSchema),
    credentials: z.array(credentialSchema),
    matchedHours: matchedHoursSchema.nullable(),
    assignments: z.array(assignmentSchema).describe("Empty unless the visit is open"),
    proximity: proximitySchema,
    isCheckInByName: z.boolean(),
    flag: visitFlagSchema.nullable().describe("Why access was withdrawn after the grant"),
    isOverdue: z.boolean().describe("Still on site more than 14 hours after the grant"),
    noPassReason: noPassReasonSchema.nullable().describe("Why an open visit gives no pass"),
    requestedAt: instantSchema,
    lastVisitAt: instantSchema.nullable(),
    escalatedAt: instantSchema.nullable(),
    adminAskedAt: instantSchema.nullable(),
    decidedAt: instantSchema.nullable(),
    decidedBy: idSchema.nullable(),
    decidedByName: z.string().nullable(),
    denyReasonCode: denyReasonCodeSchema.nullable(),
    denyReason: z.string().nullable(),
    cancelReason: cancelReasonSchema.nullable(),
    successorId: idSchema.nullable().describe("The visit that superseded this alarm"),
    checkOutAt: instantSchema.nullable(),
    isAutoCheckOutEnabled: z.boolean(),
  })
  .meta({ id: "Visit" });

export const visitQuerySchema = pageQuerySchema.extend({
  state: z.union([visitStateSchema, z.array(visitStateSchema).max(20)]).optional(),
  employeeId: idSchema.optional(),
  hasFailures: z.stringbool().meta({ type: "boolean" }).optional(),
});

export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).optional(),
});

export const scanSchema = z.object({
  qrToken: textSchema.min(1).max(MAX_QR_TEXT_LENGTH),
  position: positionSchema.optional(),
});

export const newVisitSchema = z.object({ employeeId: idSchema, locationId: idSchema });

export const decisionSchema = z
  .object({
    decision: z.enum(["grant", "deny"]),
    reason: reasonSchema.optional(),
    denyReasonCode: denyReasonCodeSchema.optional(),
  })
  .refine(
    ({ decision, reason, denyReasonCode }) => decision === "grant" || reason || denyReasonCode,
    {
      path: ["reason"],
      message: "is required to deny, unless denyReasonCode is given",
    },
  );

export type Visit = z.infer<typeof visitSchema>;
export type VisitQuery = z.infer<typeof visitQuerySchema>;
export type Position = z.infer<typeof positionSchema>;
export type Scan = z.infer<typeof scanSchema>;
export type NewVisit = z.infer<typeof newVisitSchema>;
export type Decision = z.infer<typeof decisionSchema>;
