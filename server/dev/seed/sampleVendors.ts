import type {
  FacilityEmployeeStatus,
  FacilityVendorStatus,
} from "../../src/db/schema/approvals.js";
import type { AccessWindowRow } from "../../src/db/schema/schedule.js";
import { TEST_LOGINS } from "./testLogins.js";

export interface SampleEmployee {
  fullName: string;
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
    { fullName: TEST_LOGINS.employee.fullName, backgroundCheckDaysLeft: 21 },
    { fullName: "Jonas Weber" },
    { fullName: "Aisha Bello" },
    { fullName: "María de los Ángeles Fernández-Castellanos" },
    { fullName: "Noah Kim", status: "pending" },
    { fullName: "Elena Petrova", status: "rejected" },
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
      { fullName: "Tom Becker" },
      { fullName: "Priya Nair" },
      { fullName: "Luis Romero" },
      { fullName: "Hana Sato" },
    ],
  },
  {
    name: "Apex Elevator",
    status: "approved",
    insuranceDaysLeft: -2,
    groupName: "On call",
    accessHours: { days: WEEKDAYS, startTime: "22:00", endTime: "06:00" },
    employees: [
      { fullName: "Andre Cole" },
      { fullName: "Lena Park", status: "pending" },
      { fullName: "Sam Ortiz", photoIdDaysLeft: 7 },
      { fullName: "Kofi Mensah" },
    ],
  },
  {
    name: "Metro Office Supply",
    status: "approved",
    insuranceDaysLeft: 120,
    groupName: "Deliveries",
    accessHours: { days: WEEKDAYS, startTime: "07:00", endTime: "18:00" },
    employees: [{ fullName: "Grace Okafor" }, { fullName: "Ben Carter" }],
  },
  {
    name: "Greater Atlantic Fire Protection & Life Safety Systems, Inc.",
    status: "pending",
    insuranceDaysLeft: 363,
    groupName: "Inspectors",
    employees: [{ fullName: "Christopher Vanderbilt-Montgomery", status: "pending" }],
  },
  {
    name: "Evergreen Plant Care",
    status: "suspended",
    reason: "Contract under review",
    insuranceDaysLeft: 90,
    groupName: "Weekly route",
    employees: [{ fullName: "Ivy Chen" }],
  },
];
