import { addDays, getLocalDate } from "./calendarDates";

it("takes the date from the given time zone", () => {
  expect(getLocalDate("2027-04-01T09:59:59Z", "Pacific/Honolulu")).toBe("2027-03-31");
});

it("adds days across a daylight-saving change", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
});
