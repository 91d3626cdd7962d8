import { formatTime, formatTimeRange } from "./instants";

it.each([
  ["2027-01-11T16:00:00Z", /^9:30 – 11:00\sAM$/],
  ["2027-01-11T18:30:00Z", /^9:30\sAM – 1:30\sPM$/],
])("formats a range that ends at %s", (end, expectedPattern) => {
  expect(formatTimeRange("2027-01-11T14:30:00Z", end, "America/New_York")).toMatch(expectedPattern);
});

it("shows hour 0 where the engine formats the hour after midnight as 24", () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValueOnce(() => "24:05");

  expect(formatTime("2027-01-11T00:05:00Z", "UTC")).toBe("0:05");
});
