import { object, string } from "yup";
import type { CreateAccessOverrideApiArg } from "../../../api/generated";
import { reasonSchema, requiredTextSchema } from "../../../utils/validation";

export interface AccessOverrideValues {
  employeeId: string;
  locationId: string;
  isInAdvance: boolean;
  startDate: string;
  startTime: string;
  durationHours: number;
  reason: string;
}

const startPartSchema = string().when("isInAdvance", { is: true, then: () => requiredTextSchema });

export const accessOverrideSchema = object({
  employeeId: requiredTextSchema,
  locationId: requiredTextSchema,
  startDate: startPartSchema,
  startTime: startPartSchema,
  reason: reasonSchema,
});

export function buildAccessOverrideBody({
  isInAdvance,
  startDate,
  startTime,
  ...values
}: AccessOverrideValues): CreateAccessOverrideApiArg["body"] {
  return { ...values, startLocal: isInAdvance ? `${startDate}T${startTime}` : undefined };
}
