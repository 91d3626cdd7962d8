import { render, screen } from "@testing-library/react-native";
import { buildAssignment } from "../../../dev/records/bookings";
import { setCurrentTime } from "../../../dev/testing/interactions";
import { AssignmentBadges } from "./AssignmentBadges";
import { AssignmentTiles } from "./AssignmentTiles";

it.each([
  ["2027-01-11T14:30:00Z", "2027-01-11T16:00:00Z", "9:30 – 11:00 AM"],
  ["2027-01-12T06:00:00Z", "2027-01-12T07:00:00Z", "Jan 12, 1:00 – 2:00 AM"],
  ["2027-01-11T14:00:00Z", "2027-01-13T15:00:00Z", "Jan 11, 9:00 AM – Jan 13, 10:00 AM"],
])("on January 11, shows %s to %s as %s", (start, end, expectedText) => {
  setCurrentTime("2027-01-11T15:00:00Z");

  render(
    <AssignmentTiles
      assignments={[buildAssignment({ start, end })]}
      timezone="America/New_York"
      locationId="location-1"
    />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("names the location of an assignment elsewhere in the facility", () => {
  const assignment = buildAssignment({ locationId: "location-2", locationName: "North gate" });

  render(<AssignmentBadges assignments={[assignment]} locationId="location-1" />);

  expect(screen.getByText("Bay 2 · North gate")).toBeOnTheScreen();
});

it("shows one badge for a dock that is booked twice", () => {
  const assignments = [buildAssignment({ id: "booking-1" }), buildAssignment({ id: "booking-2" })];

  render(<AssignmentBadges assignments={assignments} locationId="location-1" />);

  expect(screen.getAllByText("Bay 2")).toHaveLength(1);
});
