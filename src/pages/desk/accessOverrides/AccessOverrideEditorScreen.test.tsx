import { screen } from "@testing-library/react-native";
import { buildAccessOverride } from "../../../../dev/records/accessOverrides";
import { buildEmployee } from "../../../../dev/records/employees";
import { buildLocation } from "../../../../dev/records/locations";
import { buildPage } from "../../../../dev/records/page";
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { AccessOverrideEditorScreen } from "./AccessOverrideEditorScreen";

function renderEditor(overrides = []) {
  server.setResponse("getEmployee", buildEmployee());
  server.setResponse("listLocations", buildPage([buildLocation({ id: "location-1" })]));
  server.setResponse("listAccessOverrides", buildPage(overrides));
  return renderScreen(AccessOverrideEditorScreen, {
    role: "admin",
    params: { employeeId: "employee-1" },
  });
}

it("allows the employee at the only location, starting now", async () => {
  await renderEditor();

  await pressControl("radio", "4 hours");
  await fillField("Reason", "Burst pipe");
  await pressButton("Allow access");

  expect((await waitForRequest("createAccessOverride")).body).toEqual({
    employeeId: "employee-1",
    locationId: "location-1",
    durationHours: 4,
    reason: "Burst pipe",
  });
});

it("sends a later start as facility wall-clock time", async () => {
  await renderEditor();

  await pressControl("radio", "Later");
  await pickDateTime("Date", new Date(2027, 2, 31));
  await pickDateTime("Time", new Date(2027, 2, 31, 21, 0));
  await fillField("Reason", "Night delivery");
  await pressButton("Allow access");

  expect((await waitForRequest("createAccessOverride")).body.startLocal).toBe("2027-03-31T21:00");
});

it("requires a reason", async () => {
  await renderEditor();

  await pressButton("Allow access");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  expect(server.listRequests("createAccessOverride")).toEqual([]);
});

it("revokes a current override after a confirmation", async () => {
  await renderEditor([buildAccessOverride({ id: "override-1", employeeName: "Tom Becker" })]);

  await pressButton("Revoke access for Tom Becker");
  await pressButton("Revoke");

  expect((await waitForRequest("revokeAccessOverride")).params).toEqual({ id: "override-1" });
});
