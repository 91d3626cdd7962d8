import { screen } from "@testing-library/react-native";
import { buildBooking } from "../../../../dev/records/bookings";
import { buildEmployee, buildGroup } from "../../../../dev/records/employees";
import { buildLocation, buildResource } from "../../../../dev/records/locations";
import { buildPage } from "../../../../dev/records/page";
import { buildVendorSummary } from "../../../../dev/records/vendors";
import {
  pickDateTime,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { BookingEditorScreen } from "./BookingEditorScreen";

const SLOT = {
  resourceId: "resource-1",
  startLocal: "2027-01-11T09:00",
  endLocal: "2027-01-11T10:00",
};

function renderEditor(params) {
  server.setResponse("listLocations", buildPage([buildLocation({ resources: [buildResource()] })]));
  return renderScreen(BookingEditorScreen, { role: "admin", params });
}

function renderStoredBooking() {
  server.setResponse(
    "getBooking",
    buildBooking({ startLocal: "2027-01-11T09:30", endLocal: "2027-01-11T11:00" }),
  );
  return renderEditor({ bookingId: "booking-1" });
}

it("books the tapped slot for an employee", async () => {
  server.setResponse("listEmployees", buildPage([buildEmployee({ id: "employee-7" })]));
  await renderEditor(SLOT);

  await pressButton("Employee");
  await pressControl("radio", /Marisol Vega/);
  await pressButton("Save");

  expect((await waitForRequest("createBooking")).body).toEqual({
    ...SLOT,
    employeeId: "employee-7",
    groupId: null,
  });
});

it("books for a vendor's group", async () => {
  server.setResponse("listVendors", buildPage([buildVendorSummary()]));
  server.setResponse("listGroups", buildPage([buildGroup({ id: "group-7" })]));
  await renderEditor(SLOT);

  await pressControl("radio", "Group");
  await pressButton("Vendor");
  await pressControl("radio", "Brightline Cleaning");
  await pressButton("Group");
  await pressControl("radio", "Day crew");
  await pressButton("Save");

  expect((await waitForRequest("createBooking")).body).toMatchObject({ groupId: "group-7" });
});

it("removes the employee when the facility takes a booking over", async () => {
  await renderStoredBooking();

  await pressControl("radio", "Facility hold");
  await pressButton("Save");

  expect((await waitForRequest("updateBooking")).body).toMatchObject({
    employeeId: null,
    groupId: null,
  });
});

it("requires the employee of an employee booking", async () => {
  await renderEditor(SLOT);

  await pressButton("Save");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

it("requires the end to be later than the start", async () => {
  await renderStoredBooking();

  await pickDateTime("End time", new Date(2027, 0, 11, 9, 30));
  await pressButton("Save");

  expect(await screen.findByText("The end must be later than the start.")).toBeOnTheScreen();
});

it("ends a booking on a later day", async () => {
  await renderStoredBooking();

  await pickDateTime("Ends on", new Date(2027, 0, 13));
  await pressButton("Save");

  expect((await waitForRequest("updateBooking")).body).toMatchObject({
    endLocal: "2027-01-13T11:00",
  });
});

it("names the conflicting times of an overlap", async () => {
  const details = { label: "Bay 2", timeRange: "Jan 11, 9:00 – 10:00 AM" };
  server.setError("updateBooking", 409, { code: "booking_overlap", details });
  await renderStoredBooking();

  await pressButton("Save");

  expect(await screen.findByText(/Bay 2 is taken Jan 11, 9:00 – 10:00 AM/)).toBeOnTheScreen();
});

it("shows another conflict's own message", async () => {
  server.setError("updateBooking", 409, { code: "resource_disabled" });
  await renderStoredBooking();

  await pressButton("Save");

  expect(await screen.findByText(/no longer in use/)).toBeOnTheScreen();
});

it("closes after a deletion, even with unsaved changes", async () => {
  server.setResponse("deleteBooking");
  await renderStoredBooking();
  await pressControl("radio", "Facility hold");

  await pressButton("Delete");
  await screen.findByText("Delete this booking?");
  await pressButton("Delete");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});
