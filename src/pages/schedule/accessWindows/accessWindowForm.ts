import { array, object } from "yup";
import type { AccessWindow, CreateAccessWindowsApiArg, Location } from "../../../api/generated";
import { i18n } from "../../../i18n/i18n";
import { WEEKDAYS } from "../../../utils/accessHours";
import { lastDaySchema } from "../../../utils/lastDaySchema";
import { getRequiredMessage, requiredTextSchema } from "../../../utils/validation";
import { DEFAULT_HOURS } from "./dailyHours";

export const DAY_PRESETS = { weekdays: [1, 2, 3, 4, 5], weekends: [6, 0], everyDay: WEEKDAYS };

/** `groupId` and `toDate` are empty when they are not set. */
export interface AccessWindowFormValues {
  vendorId: string;
  groupId: string;
  locationIds: string[];
  days: number[];
  startTime: string;
  endTime: string;
  fromDate: string;
  toDate: string;
}

export const accessWindowSchema = object({
  vendorId: requiredTextSchema,
  locationIds: array().min(1, getRequiredMessage),
  days: array().min(1, () => i18n.t("schedule.accessWindows.daysRequired")),
  startTime: requiredTextSchema,
  endTime: requiredTextSchema,
  fromDate: requiredTextSchema,
  toDate: lastDaySchema,
});

export function buildNewValues(
  vendorId: string | undefined,
  locations: Location[],
  today: string,
): AccessWindowFormValues {
  return {
    vendorId: vendorId ?? "",
    groupId: "",
    locationIds: locations.length === 1 ? locations.map(({ id }) => id) : [],
    days: DAY_PRESETS.weekdays,
    ...DEFAULT_HOURS,
    fromDate: today,
    toDate: "",
  };
}

export function buildStoredValues(accessWindow: AccessWindow): AccessWindowFormValues {
  const { vendorId, groupId, locationId, days, startTime, endTime, fromDate, toDate } =
    accessWindow;
  return {
    vendorId,
    groupId: groupId ?? "",
    locationIds: [locationId],
    days,
    startTime,
    endTime,
    fromDate,
    toDate: toDate ?? "",
  };
}

export function buildRequestBody(
  values: AccessWindowFormValues,
): CreateAccessWindowsApiArg["body"] {
  return { ...values, groupId: values.groupId || null, toDate: values.toDate || null };
}
