import { screen, waitFor } from "@testing-library/react-native";
import { buildAccessWindow } from "../../../dev/records/accessWindows";
import { buildPage } from "../../../dev/records/page";
import { buildVendorSummary } from "../../../dev/records/vendors";
import { pressButton, pressControl, setCurrentTime } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { ScheduleScreen } from "./ScheduleScreen";

beforeEach(() => setCurrentTime("2027-01-11T15:20:00Z"));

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

  await waitFor(() =>
    expect(server.listRequests("listAccessWindows").at(-1).query.vendorId).toBe("vendor-2"),
  );
});

it("explains how to add the first hours", async () => {
  await renderAccessHours([]);

  expect(await screen.findByText("No access hours yet")).toBeOnTheScreen();
});
