import { object, string, type StringSchema } from "yup";
import type { Booking, CreateBookingApiArg } from "../../../api/generated";
import { i18n } from "../../../i18n/i18n";
import { requiredTextSchema } from "../../../utils/validation";
import { splitLocalDateTime } from "./localDateTime";

export const ASSIGNEE_TYPES = ["employee", "group", "facility"] as const;

type AssigneeType = (typeof ASSIGNEE_TYPES)[number];

/** Either `bookingId`, or the initial values of a new booking. */
export type BookingEditorParams = Partial<
  Record<"bookingId" | "resourceId" | "startLocal" | "endLocal", string>
>;

export interface BookingFormValues {
  resourceId: string;
  date: string;
  startTime: string;
  endTime: string;
  /** Empty when the booking ends on `date`. */
  endDate: string;
  assigneeType: AssigneeType;
  employeeId: string;
  vendorId: string;
  groupId: string;
}

export const bookingSchema = object({
  resourceId: requiredTextSchema,
  date: requiredTextSchema,
  startTime: requiredTextSchema,
  endTime: requiredTextSchema.test({
    message: () => i18n.t("schedule.bookings.timeOrder"),
    test: (_endTime, { parent }) => {
      const { startLocal, endLocal } = buildRequestBody(parent);
      return endLocal > startLocal;
    },
  }),
  employeeId: createAssigneeSchema("employee"),
  vendorId: createAssigneeSchema("group"),
  groupId: createAssigneeSchema("group"),
});

export function buildInitialValues(booking: Partial<Booking>): BookingFormValues {
  const start = splitLocalDateTime(booking.startLocal ?? "");
  const end = splitLocalDateTime(booking.endLocal ?? "");
  return {
    resourceId: booking.resourceId ?? "",
    date: start.date,
    startTime: start.time,
    endTime: end.time,
    endDate: end.date === start.date ? "" : end.date,
    assigneeType: getAssigneeType(booking),
    employeeId: booking.employeeId ?? "",
    vendorId: booking.vendorId ?? "",
    groupId: booking.groupId ?? "",
  };
}

export function buildRequestBody(values: BookingFormValues): CreateBookingApiArg["body"] {
  return {
    resourceId: values.resourceId,
    startLocal: `${values.date}T${values.startTime}`,
    endLocal: `${values.endDate || values.date}T${values.endTime}`,
    employeeId: values.assigneeType === "employee" ? values.employeeId : null,
    groupId: values.assigneeType === "group" ? values.groupId : null,
  };
}

function getAssigneeType({ id, employeeId, groupId }: Partial<Booking>): AssigneeType {
  const isNew = id === undefined;
  if (isNew || employeeId) return "employee";
  return groupId ? "group" : "facility";
}

/** A field that is required only for `assigneeType`. */
function createAssigneeSchema(assigneeType: AssigneeType): StringSchema {
  return string().when("assigneeType", { is: assigneeType, then: () => requiredTextSchema });
}
