import type { ComponentType } from "react";
import type { ScreenOptions } from "../ScreenDefinition";
import { type AccountParamList, accountScreens } from "./accountScreens";
import { type AlertParamList, alertScreens } from "./alertScreens";
import { type ApprovalParamList, approvalScreens } from "./approvalScreens";
import { type AuditParamList, auditScreens } from "./auditScreens";
import { type CheckInParamList, checkInScreens } from "./checkInScreens";
import { type DeskParamList, deskScreens } from "./deskScreens";
import { type DocumentParamList, documentScreens } from "./documentScreens";
import { type LiveParamList, liveScreens } from "./liveScreens";
import { type LocationParamList, locationScreens } from "./locationScreens";
import { type PeopleParamList, peopleScreens } from "./peopleScreens";
import { type ReportParamList, reportScreens } from "./reportScreens";
import { type RollCallParamList, rollCallScreens } from "./rollCallScreens";
import { type ScheduleParamList, scheduleScreens } from "./scheduleScreens";
import { type SettingsParamList, settingsScreens } from "./settingsScreens";

export type ScreenParamList = AccountParamList &
  AlertParamList &
  ApprovalParamList &
  AuditParamList &
  CheckInParamList &
  DeskParamList &
  DocumentParamList &
  LiveParamList &
  LocationParamList &
  PeopleParamList &
  ReportParamList &
  RollCallParamList &
  ScheduleParamList &
  SettingsParamList;

interface AppScreen extends ScreenOptions {
  name: string;
  component: ComponentType;
}

const screensByName = {
  ...accountScreens,
  ...alertScreens,
  ...approvalScreens,
  ...auditScreens,
  ...checkInScreens,
  ...deskScreens,
  ...documentScreens,
  ...liveScreens,
  ...locationScreens,
  ...peopleScreens,
  ...reportScreens,
  ...rollCallScreens,
  ...scheduleScreens,
  ...settingsScreens,
};

/** Every screen of a signed-in user. */
export const appScreens = Object.entries(screensByName).map(
  ([name, definition]) => ({ name, ...definition }) as AppScreen,
);
