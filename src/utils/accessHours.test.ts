import { formatAccessHours, formatDailyHours, formatWeekdays } from "./accessHours";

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

it("writes all day in lower case after the weekdays", () => {
  const accessWindow = { days: [1, 3], startTime: "00:00", endTime: "00:00" };

  expect(formatAccessHours(accessWindow)).toBe("Mon, Wed, all day");
});
