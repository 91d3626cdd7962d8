import { expect, it } from "vitest";
import { evaluateAccess } from "../../src/modules/access/evaluateAccess.js";

const INSURANCE = {
  ownerType: "vendor",
  type: "general_liability",
  status: "approved",
  issuedOn: "2027-01-01",
  expiresOn: "2027-12-31",
};
const WEEKDAY_HOURS = { days: [1, 2, 3, 4, 5], startTime: "07:00", endTime: "15:00" };
const WINDOW = { ...WEEKDAY_HOURS, locationId: "dock", fromDate: "2027-01-01", toDate: null };

/** By default every check passes on Monday, January 11, at 10:00 in New York. */
function evaluateFacts(values = {}, instant = "2027-01-11T15:00:00Z") {
  const facts = {
    timezone: "America/New_York",
    requiredVendorDocumentTypes: ["general_liability"],
    requiredEmployeeDocumentTypes: [],
    vendorStatus: "approved",
    employeeStatus: "approved",
    isEmployeeDisabled: false,
    documents: [INSURANCE],
    windows: [WINDOW],
    overrides: [],
    ...values,
  };
  return evaluateAccess(facts, { locationId: "dock", currentTime: new Date(instant) });
}

it("returns the credentials and matched hours when every check passes", () => {
  expect(evaluateFacts()).toEqual({
    failures: [],
    credentials: [
      { ownerType: "vendor", documentType: "general_liability", expiresOn: "2027-12-31" },
    ],
    matchedHours: { startTime: "07:00", endTime: "15:00", isOverride: false },
  });
});

it.each([
  [{ vendorStatus: null }, { code: "vendor_not_approved", approvalStatus: "not_submitted" }],
  [{ vendorStatus: "pending" }, { code: "vendor_not_approved", approvalStatus: "pending" }],
  [{ vendorStatus: "denied" }, { code: "vendor_not_approved", approvalStatus: "rejected" }],
  [{ vendorStatus: "suspended" }, { code: "vendor_suspended" }],
  [{ vendorStatus: "locked" }, { code: "vendor_locked" }],
  [{ employeeStatus: null }, { code: "employee_not_approved", approvalStatus: "not_submitted" }],
  [{ employeeStatus: "rejected" }, { code: "employee_not_approved", approvalStatus: "rejected" }],
  [{ isEmployeeDisabled: true }, { code: "employee_disabled" }],
])("fails the facts %j with %j", (values, expectedFailure) => {
  expect(evaluateFacts(values).failures).toEqual([expectedFailure]);
});

it.each([
  [{ type: "other" }, { code: "document_missing" }],
  [{ ownerType: "employee" }, { code: "document_missing" }],
  [{ status: "submitted" }, { code: "document_not_approved", approvalStatus: "pending" }],
  [{ status: "rejected" }, { code: "document_not_approved", approvalStatus: "rejected" }],
  [{ issuedOn: "2027-01-12" }, { code: "document_not_yet_valid", issuedOn: "2027-01-12" }],
  [{ expiresOn: "2027-01-10" }, { code: "document_expired", expiresOn: "2027-01-10" }],
])("fails insurance that has %j with %j", (values, expectedFailure) => {
  const { failures } = evaluateFacts({ documents: [{ ...INSURANCE, ...values }] });

  expect(failures).toEqual([
    { ownerType: "vendor", documentType: "general_liability", ...expectedFailure },
  ]);
});

it("accepts a valid document beside an expired one of the same type", () => {
  const documents = [{ ...INSURANCE, expiresOn: "2027-01-05" }, INSURANCE];

  expect(evaluateFacts({ documents }).failures).toEqual([]);
});

it("returns every failure, not only the first", () => {
  const { failures } = evaluateFacts({
    vendorStatus: "suspended",
    employeeStatus: "pending",
    documents: [],
    windows: [],
  });

  expect(failures.map(({ code }) => code)).toEqual([
    "vendor_suspended",
    "employee_not_approved",
    "document_missing",
    "outside_access_window",
  ]);
});

it.each([
  ["2027-01-11T06:59:59-05:00", false],
  ["2027-01-11T07:00:00-05:00", true],
  ["2027-01-11T14:59:59-05:00", true],
  ["2027-01-11T15:00:00-05:00", false],
])("includes the start of 07:00–15:00 and excludes its end: %s", (instant, expectedMatch) => {
  expect(evaluateFacts({}, instant).matchedHours !== null).toBe(expectedMatch);
});

it("names the allowed hours in a window failure", () => {
  const { failures } = evaluateFacts({}, "2027-01-11T02:00:00-05:00");

  expect(failures).toEqual([{ code: "outside_access_window", allowedHours: [WEEKDAY_HOURS] }]);
});

it.each([
  { fromDate: "2027-01-12", startTime: "00:00", endTime: "15:00" },
  { fromDate: "2027-01-11", startTime: "22:00", endTime: "06:00" },
])("names the first day of hours that have not begun: %j", (values) => {
  const { failures } = evaluateFacts(
    { windows: [{ ...WINDOW, ...values }] },
    "2027-01-11T03:00:00-05:00",
  );

  expect(failures).toMatchObject([{ code: "outside_access_window", allowedHours: [values] }]);
});

it.each([{ locationId: "lobby" }, { toDate: "2027-01-10" }])(
  "ignores a window that has %j",
  (values) => {
    const { failures } = evaluateFacts({ windows: [{ ...WINDOW, ...values }] });

    expect(failures).toEqual([{ code: "outside_access_window", allowedHours: [] }]);
  },
);
