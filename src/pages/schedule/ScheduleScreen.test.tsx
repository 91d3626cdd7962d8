import { screen, waitFor } from "@testing-library/react-native";
import { buildAccessWindow } from "../../../dev/records/accessWindows";
import { buildBooking } from "../../../dev/records/bookings";
import { buildLocation, buildResource } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { buildVendorSummary } from "../../../dev/records/vendors";
import { pressButton, pressControl, setCurrentTime } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { api } from "../../api/generated";
import { CREATE_BOOKING_OPTIONS } from "./bookings/useTimelineSelection";
import { ScheduleScreen } from "./ScheduleScreen";

function expectLatestQuery(operationId, expectedQuery) {
  return waitFor(() =>
    expect(server.listRequests(operationId).at(-1)?.query).toMatchObject(expectedQuery),
  );
}

beforeEach(() => setCurrentTime("2027-01-11T15:20:00Z"));

describe("access hours", () => {
  function renderAccessHours(accessWindows) {
    server.setResponse("listAccessWindows", buildPage(accessWindows));
    return renderScreen(ScheduleScreen, { role: "admin" });
  }

  it("lists a vendor's windows under one heading", async () => {
    await renderAccessHours([buildAccessWindow(), buildAccessWindow({ id: "access-window-2" })]);

    expect(await screen.findAllByText("7:00 AM – 3:00 PM")).toHaveLength(2);
    expect(screen.getAllByText("Brightline Cleaning")).toHaveLength(1);
  });

  it.each([
    [{ days: [1, 3], locationName: "Lobby" }, "Mon, Wed · Lobby"],
    [{ groupName: "Day crew" }, "Day crew only"],
    [{ startTime: "22:00", endTime: "06:00" }, "Overnight"],
    [{ fromDate: "2027-02-01" }, "Starts Feb 1, 2027"],
    [{ toDate: "2027-01-11" }, "Until Jan 11, 2027"],
    [{ toDate: "2027-01-10" }, "Ended Jan 10, 2027"],
  ])("describes a window with %j as %s", async (values, expectedText) => {
    await renderAccessHours([buildAccessWindow(values)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("names the facility's time zone", async () => {
    const timeZone = { id: "America/New_York", city: "New York", name: "Eastern Time" };
    server.setResponse("listTimeZones", buildPage([timeZone]));

    await renderAccessHours([]);

    expect(await screen.findByText("Eastern Time")).toBeOnTheScreen();
  });

  it("opens a window in the editor", async () => {
    const { onNavigate } = await renderAccessHours([buildAccessWindow({ id: "access-window-7" })]);

    await pressButton(/Loading dock/);

    expect(onNavigate).toHaveBeenCalledWith("AccessWindowEditor", {
      accessWindowId: "access-window-7",
    });
  });

  it("filters by vendor", async () => {
    const apex = buildVendorSummary({ id: "vendor-2", name: "Apex Elevator" });
    server.setResponse("listVendors", buildPage([apex, buildVendorSummary()]));
    await renderAccessHours([buildAccessWindow()]);

    await pressButton("Find a vendor");
    await pressControl("radio", "Apex Elevator");

    await expectLatestQuery("listAccessWindows", { vendorId: "vendor-2" });
  });

  it("explains how to add the first hours", async () => {
    await renderAccessHours([]);

    expect(await screen.findByText("No access hours yet")).toBeOnTheScreen();
  });
});

describe("docks and elevators", () => {
  const loadingDock = buildLocation({ resources: [buildResource({ label: "Bay 2" })] });

  async function renderTimeline({ locations = [loadingDock], bookings = [] } = {}) {
    server.setResponse("listLocations", buildPage(locations));
    server.setResponse("listBookings", buildPage(bookings));
    const result = await renderScreen(ScheduleScreen, { role: "admin" });
    await pressControl("radio", "Docks & elevators");
    return result;
  }

  it("opens on the facility's date, not the UTC date", async () => {
    setCurrentTime("2027-01-12T02:00:00Z");

    await renderTimeline();

    await expectLatestQuery("listBookings", { date: "2027-01-11" });
  });

  it.each([
    ["button", "Next week", "2027-01-18"],
    ["button", "Previous week", "2027-01-04"],
    ["radio", "Sunday, January 17", "2027-01-17"],
  ])("loads another day from the %s %s", async (role, name, date) => {
    await renderTimeline();

    await pressControl(role, name);

    await expectLatestQuery("listBookings", { date });
  });

  it("loads the chosen location", async () => {
    await renderTimeline({
      locations: [loadingDock, buildLocation({ id: "location-2", name: "Lobby" })],
    });

    await pressButton("Choose a location");
    await pressControl("radio", "Lobby");

    await expectLatestQuery("listBookings", { locationId: "location-2" });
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

    await store.dispatch(
      api.endpoints.createBooking.initiate({ body: {} }, CREATE_BOOKING_OPTIONS),
    );

    await expectLatestQuery("listBookings", { date: "2027-02-03" });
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
});
