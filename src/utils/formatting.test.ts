import { formatDailyHours, formatWeekdays } from "./accessHours";
import { addDays, getLocalDate } from "./calendarDates";
import { formatTimeRange } from "./instants";
import { buildFileName, getInitials } from "./text";

it.each([
  [[1, 2, 3, 4, 5], "Mon – Fri"],
  [[0, 6], "Sat, Sun"],
  [[1, 3, 5], "Mon, Wed, Fri"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
])("formats the weekdays %j as %s", (days, expected) => {
  expect(formatWeekdays(days)).toBe(expected);
});

it("formats midnight to midnight as all day", () => {
  expect(formatDailyHours({ startTime: "00:00", endTime: "00:00" })).toBe("All day");
});

it.each([
  ["2027-01-11T16:00:00Z", /^9:30 – 11:00\sAM$/],
  ["2027-01-11T18:30:00Z", /^9:30\sAM – 1:30\sPM$/],
])("formats a range that ends at %s", (end, expectedPattern) => {
  expect(formatTimeRange("2027-01-11T14:30:00Z", end, "America/New_York")).toMatch(expectedPattern);
});

it("takes the date from the given time zone", () => {
  expect(getLocalDate("2027-04-01T09:59:59Z", "Pacific/Honolulu")).toBe("2027-03-31");
});

it("adds days across a daylight-saving change", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
});

it("skips punctuation in initials", () => {
  expect(getInitials('Ángel & "Sons"')).toBe("ÁS");
});

it("removes path characters from a file name", () => {
  expect(buildFileName("../Dock 2/North", "pdf")).toBe("Dock-2-North.pdf");
});
