import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildAccessWindow } from "../../../../dev/records/accessWindows";
import { buildGroup } from "../../../../dev/records/employees";
import { buildLocation } from "../../../../dev/records/locations";
import { buildPage } from "../../../../dev/records/page";
import { buildVendorSummary } from "../../../../dev/records/vendors";
import {
  pickDateTime,
  pressButton,
  pressControl,
  setCurrentTime,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { AccessWindowEditorScreen } from "./AccessWindowEditorScreen";

beforeEach(() => {
  const apex = buildVendorSummary({ id: "vendor-2", name: "Apex Elevator" });
  server.setResponse("listVendors", buildPage([apex, buildVendorSummary()]));
  server.setResponse("listGroups", buildPage([buildGroup()]));
  server.setResponse("listLocations", buildPage([buildLocation()]));
});

function renderNewWindow() {
  return renderScreen(AccessWindowEditorScreen, {
    role: "admin",
    params: { vendorId: "vendor-1" },
  });
}

function renderStoredWindow(values) {
  server.setResponse("getAccessWindow", buildAccessWindow(values));
  return renderScreen(AccessWindowEditorScreen, {
    role: "admin",
    params: { accessWindowId: "access-window-1" },
  });
}

async function submitForm(operationId) {
  await pressButton("Save");
  return (await waitForRequest(operationId)).body;
}

it("proposes weekday hours for the whole vendor from the facility's date", async () => {
  setCurrentTime("2027-01-12T02:00:00Z");
  await renderNewWindow();

  expect(await submitForm("createAccessWindows")).toEqual({
    vendorId: "vendor-1",
    groupId: null,
    locationIds: ["location-1"],
    days: [1, 2, 3, 4, 5],
    startTime: "08:00",
    endTime: "17:00",
    fromDate: "2027-01-11",
    toDate: null,
  });
});

it("saves to several locations in one request", async () => {
  const lobby = buildLocation({ id: "location-2", name: "Lobby" });
  server.setResponse("listLocations", buildPage([buildLocation(), lobby]));
  await renderNewWindow();

  await pressButton("Locations");
  await pressControl("checkbox", "Loading dock");
  await pressControl("checkbox", "Lobby");
  await pressButton("Done");

  expect(await submitForm("createAccessWindows")).toMatchObject({
    locationIds: ["location-1", "location-2"],
  });
});

it("adds a day to a preset", async () => {
  await renderStoredWindow();

  await pressControl("radio", "Weekends");
  await pressControl("checkbox", "Fri");

  expect(await submitForm("updateAccessWindow")).toMatchObject({ days: [6, 0, 5] });
});

it("sends All day as midnight to midnight", async () => {
  await renderStoredWindow();

  await fireEventAsync(await screen.findByLabelText("All day"), "valueChange", true);

  expect(await submitForm("updateAccessWindow")).toMatchObject({
    startTime: "00:00",
    endTime: "00:00",
  });
});

it("says on which day overnight hours end", async () => {
  await renderStoredWindow({ days: [6], startTime: "22:00", endTime: "06:00" });

  expect(await screen.findByText(/Sat 10:00 PM until Sun 6:00 AM/)).toBeOnTheScreen();
});

it("clears the group when the vendor changes", async () => {
  await renderStoredWindow({ groupId: "group-1" });

  await pressButton("Vendor: Brightline Cleaning");
  await pressControl("radio", "Apex Elevator");

  expect(await submitForm("updateAccessWindow")).toMatchObject({
    vendorId: "vendor-2",
    groupId: null,
  });
});

it("requires a day", async () => {
  await renderStoredWindow({ days: [1] });

  await pressControl("checkbox", "Mon");
  await pressButton("Save");

  expect(await screen.findByText("Pick at least one day.")).toBeOnTheScreen();
});

it("refuses a last day before the first day", async () => {
  await renderStoredWindow({ fromDate: "2027-01-11" });

  await pickDateTime("Last day", new Date(2027, 0, 10));
  await pressButton("Save");

  expect(await screen.findByText("The last day can’t be before the first day.")).toBeOnTheScreen();
});

it("deletes the hours after a confirmation", async () => {
  await renderStoredWindow();

  await pressButton("Delete");
  await screen.findByText("Delete these access hours?");
  await pressButton("Delete");

  expect((await waitForRequest("deleteAccessWindow")).params).toEqual({ id: "access-window-1" });
});
