import { AccessWindowEditorScreen } from "../../pages/schedule/accessWindows/AccessWindowEditorScreen";
import { BookingEditorScreen } from "../../pages/schedule/bookings/BookingEditorScreen";
import type { BookingEditorParams } from "../../pages/schedule/bookings/bookingForm";
import { type ScheduleParams, ScheduleScreen } from "../../pages/schedule/ScheduleScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type ScheduleParamList = {
  Schedule: ScheduleParams;
  AccessWindowEditor: { accessWindowId?: string; vendorId?: string } | undefined;
  BookingEditor: BookingEditorParams | undefined;
};

export const scheduleScreens: ScreenDefinitions<ScheduleParamList> = {
  Schedule: { component: ScheduleScreen, roles: ["admin"], tabBar: "always" },
  AccessWindowEditor: { component: AccessWindowEditorScreen, roles: ["admin"], tabBar: "wideOnly" },
  BookingEditor: { component: BookingEditorScreen, roles: ["admin"], tabBar: "wideOnly" },
};
