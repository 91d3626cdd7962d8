import { buildBooking } from "../../../../dev/records/bookings";
import { getLocalDateTime } from "./localDateTime";
import { getBookedRange, getInitialMinute, listFreeSlots } from "./timelineLayout";

it("clips an overnight booking to the displayed day", () => {
  const booking = buildBooking({ startLocal: "2027-01-11T22:00", endLocal: "2027-01-12T02:00" });

  expect(getBookedRange(booking, "2027-01-12")).toEqual({ start: 0, end: 120 });
});

it("splits the free time at bookings and at full hours", () => {
  const slots = listFreeSlots([{ start: 30, end: 22 * 60 + 15 }]);

  expect(slots).toEqual([
    { start: 0, end: 30 },
    { start: 22 * 60 + 15, end: 23 * 60 },
    { start: 23 * 60, end: 24 * 60 },
  ]);
});

it("opens a future day at a booking that precedes the workday", () => {
  expect(getInitialMinute([{ start: 5 * 60 + 30, end: 6 * 60 }], -600)).toBe(5 * 60);
});

it("opens today an hour before the present", () => {
  expect(getInitialMinute([], 15 * 60 + 20)).toBe(14 * 60);
});

it("writes the hour after midnight as 00", () => {
  expect(getLocalDateTime(Date.parse("2027-01-11T05:05Z"), "America/New_York")).toBe(
    "2027-01-11T00:05",
  );
});
