import type {
  FacilityEmployeeStatus,
  FacilityVendorStatus,
} from "../../src/db/schema/approvals.js";
import type { AccessWindowRow } from "../../src/db/schema/schedule.js";
import { TEST_LOGINS } from "./testLogins.js";

export interface SampleEmployee {
  fullName: string;
  hairstyle: "long" | "short" | "bun" | "curly";
  /** From 0, the lightest, to 5. */
  skinTone: number;
  /** Default: `approved`. */
  status?: FacilityEmployeeStatus;
  photoIdDaysLeft?: number;
  backgroundCheckDaysLeft?: number;
}

export interface SampleVendor {
  name: string;
  status: FacilityVendorStatus;
  reason?: string;
  insuranceDaysLeft: number;
  compensationDaysLeft?: number;
  groupName: string;
  accessHours?: Pick<AccessWindowRow, "days" | "startTime" | "endTime">;
  employees: SampleEmployee[];
}

const WEEKDAYS = [1, 2, 3, 4, 5];
const AROUND_THE_CLOCK = { days: [0, ...WEEKDAYS, 6], startTime: "00:00", endTime: "00:00" };

/**
 * The test logins' vendor. It may enter at any hour, and the documents that show its expiry warnings
 * are not required, so their expiry never blocks a check-in.
 */
export const TEST_VENDOR: SampleVendor = {
  name: "Brightline Cleaning",
  status: "approved",
  insuranceDaysLeft: 360,
  compensationDaysLeft: 7,
  groupName: "Day crew",
  accessHours: AROUND_THE_CLOCK,
  employees: [
    {
      fullName: TEST_LOGINS.employee.fullName,
      hairstyle: "long",
      skinTone: 3,
      backgroundCheckDaysLeft: 21,
    },
    { fullName: "Jonas Weber", hairstyle: "short", skinTone: 0 },
    { fullName: "Aisha Bello", hairstyle: "bun", skinTone: 4 },
    { fullName: "María de los Ángeles Fernández-Castellanos", hairstyle: "bun", skinTone: 2 },
    { fullName: "Noah Kim", hairstyle: "short", skinTone: 1, status: "pending" },
    { fullName: "Elena Petrova", hairstyle: "long", skinTone: 0, status: "rejected" },
  ],
};

export const SAMPLE_VENDORS: SampleVendor[] = [
  TEST_VENDOR,
  {
    name: "Northwind HVAC",
    status: "approved",
    insuranceDaysLeft: 240,
    groupName: "Service",
    accessHours: AROUND_THE_CLOCK,
    employees: [
      { fullName: "Tom Becker", hairstyle: "short", skinTone: 0 },
      { fullName: "Priya Nair", hairstyle: "long", skinTone: 3 },
      { fullName: "Luis Romero", hairstyle: "short", skinTone: 2 },
      { fullName: "Hana Sato", hairstyle: "bun", skinTone: 1 },
    ],
  },
  {
    name: "Apex Elevator",
    status: "approved",
    insuranceDaysLeft: -2,
    groupName: "On call",
    accessHours: { days: WEEKDAYS, startTime: "22:00", endTime: "06:00" },
    employees: [
      { fullName: "Andre Cole", hairstyle: "short", skinTone: 4 },
      { fullName: "Lena Park", hairstyle: "long", skinTone: 1, status: "pending" },
      { fullName: "Sam Ortiz", hairstyle: "curly", skinTone: 2, photoIdDaysLeft: 7 },
      { fullName: "Kofi Mensah", hairstyle: "short", skinTone: 5 },
    ],
  },
  {
    name: "Metro Office Supply",
    status: "approved",
    insuranceDaysLeft: 120,
    groupName: "Deliveries",
    accessHours: { days: WEEKDAYS, startTime: "07:00", endTime: "18:00" },
    employees: [
      { fullName: "Grace Okafor", hairstyle: "curly", skinTone: 5 },
      { fullName: "Ben Carter", hairstyle: "short", skinTone: 3 },
    ],
  },
  {
    name: "Greater Atlantic Fire Protection & Life Safety Systems, Inc.",
    status: "pending",
    insuranceDaysLeft: 363,
    groupName: "Inspectors",
    employees: [
      {
        fullName: "Christopher Vanderbilt-Montgomery",
        hairstyle: "curly",
        skinTone: 0,
        status: "pending",
      },
    ],
  },
  {
    name: "Evergreen Plant Care",
    status: "suspended",
    reason: "Contract under review",
    insuranceDaysLeft: 90,
    groupName: "Weekly route",
    employees: [{ fullName: "Ivy Chen", hairstyle: "long", skinTone: 1 }],
  },
];
