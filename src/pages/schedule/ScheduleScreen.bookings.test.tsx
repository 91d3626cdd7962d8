import { screen, waitFor } from "@testing-library/react-native";
import { buildBooking } from "../../../dev/records/bookings";
import { buildLocation, buildResource } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { pressButton, pressControl, setCurrentTime } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { api } from "../../api/generated";
import { CREATE_BOOKING_OPTIONS } from "./bookings/useTimelineSelection";
import { ScheduleScreen } from "./ScheduleScreen";

const loadingDock = buildLocation({ resources: [buildResource({ label: "Bay 2" })] });

async function renderTimeline({ locations = [loadingDock], bookings = [] } = {}) {
  server.setResponse("listLocations", buildPage(locations));
  server.setResponse("listBookings", buildPage(bookings));
  const result = await renderScreen(ScheduleScreen, { role: "admin" });
  await pressControl("radio", "Docks & elevators");
  return result;
}

function expectBookingQuery(expectedQuery) {
  return waitFor(() =>
    expect(server.listRequests("listBookings").at(-1)?.query).toMatchObject(expectedQuery),
  );
}

beforeEach(() => setCurrentTime("2027-01-11T15:20:00Z"));

it("opens on the facility's date, not the UTC date", async () => {
  setCurrentTime("2027-01-12T02:00:00Z");

  await renderTimeline();

  await expectBookingQuery({ date: "2027-01-11" });
});

it.each([
  ["button", "Next week", "2027-01-18"],
  ["button", "Previous week", "2027-01-04"],
  ["radio", "Sunday, January 17", "2027-01-17"],
])("loads another day from the %s %s", async (role, name, date) => {
  await renderTimeline();

  await pressControl(role, name);

  await expectBookingQuery({ date });
});

it("loads the chosen location", async () => {
  await renderTimeline({
    locations: [loadingDock, buildLocation({ id: "location-2", name: "Lobby" })],
  });

  await pressButton("Choose a location");
  await pressControl("radio", "Lobby");

  await expectBookingQuery({ locationId: "location-2" });
});

it("proposes a free slot's time, up to the next booking", async () => {
  const { onNavigate } = await renderTimeline({
    bookings: [buildBooking({ startLocal: "2027-01-11T09:30" })],
  });

  await pressButton("Book Bay 2 at 9:00 AM");

  expect(onNavigate).toHaveBeenCalledWith("BookingEditor", {
    resourceId: "resource-1",
    startLocal: "2027-01-11T09:00",
    endLocal: "2027-01-11T09:30",
  });
});

it("proposes the location's only dock for a new booking", async () => {
  const { onNavigate } = await renderTimeline();

  await pressButton("Add booking");

  expect(onNavigate).toHaveBeenCalledWith(
    "BookingEditor",
    expect.objectContaining({ resourceId: "resource-1" }),
  );
});

it("moves to the day of a booking that the editor creates", async () => {
  server.setResponse("createBooking", buildBooking({ startLocal: "2027-02-03T22:00" }));
  const { store } = await renderTimeline();

  await store.dispatch(api.endpoints.createBooking.initiate({ body: {} }, CREATE_BOOKING_OPTIONS));

  await expectBookingQuery({ date: "2027-02-03" });
});

it("opens a booking in the editor", async () => {
  const { onNavigate } = await renderTimeline({ bookings: [buildBooking({ id: "booking-7" })] });

  await pressButton(/Marisol Vega/);

  expect(onNavigate).toHaveBeenCalledWith("BookingEditor", { bookingId: "booking-7" });
});

it("marks the current time on today's timeline", async () => {
  await renderTimeline();

  expect(await screen.findByTestId("current-time-line")).toBeOnTheScreen();
});

it("shows a cached day under a banner when the server is unreachable", async () => {
  await renderTimeline({ bookings: [buildBooking()] });
  await screen.findByText("Brightline Cleaning");
  server.setReachable(false);

  await pressButton("Next week");
  await pressButton("Today");

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText("Brightline Cleaning")).toBeOnTheScreen();
});

it("leads to the location when it has nothing to book", async () => {
  const { onNavigate } = await renderTimeline({ locations: [buildLocation({ resources: [] })] });

  await pressButton("Add a dock or elevator");

  expect(onNavigate).toHaveBeenCalledWith("LocationDetail", { locationId: "location-1" });
});
