import { screen } from "@testing-library/react-native";
import { buildEmployee } from "../../../../dev/records/employees";
import { buildPage } from "../../../../dev/records/page";
import { buildOwnVendor, buildVendorFacility } from "../../../../dev/records/vendors";
import { pressButton, pressControl, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { CrewSubmissionScreen } from "./CrewSubmissionScreen";

function renderCrew(facilities = [buildVendorFacility()]) {
  server.setResponse("getVendor", buildOwnVendor({ facilities }));
  server.setResponse("listGroups", buildPage([]));
  server.setResponse(
    "listUnsubmittedEmployees",
    buildPage([
      buildEmployee({ id: "ben", fullName: "Ben Carter", portraitId: null }),
      buildEmployee({ id: "hana", fullName: "Hana Sato" }),
      buildEmployee({ id: "luis", fullName: "Luis Romero" }),
    ]),
  );
  return renderScreen(CrewSubmissionScreen, { role: "vendor_admin" });
}

it("selects all employees who have a portrait", async () => {
  await renderCrew();

  await pressButton("Select all");
  await pressButton("Submit 2 employees");

  expect((await waitForRequest("submitEmployees")).body.employeeIds).toEqual(["hana", "luis"]);
});

it("submits to the chosen facility", async () => {
  await renderCrew([
    buildVendorFacility(),
    buildVendorFacility({ facilityId: "facility-2", name: "Eastgate Medical" }),
  ]);

  await pressControl("radio", "Eastgate Medical");
  await pressControl("checkbox", "Luis Romero");
  await pressButton("Submit 1 employee");

  expect((await waitForRequest("submitEmployees")).body).toEqual({
    facilityId: "facility-2",
    employeeIds: ["luis"],
  });
});

it("starts with a facility that has not denied the vendor", async () => {
  await renderCrew([
    buildVendorFacility({ status: "denied" }),
    buildVendorFacility({ facilityId: "facility-2", name: "Eastgate Medical" }),
  ]);

  expect(await screen.findByText("For approval by Eastgate Medical")).toBeOnTheScreen();
});

it("sends a vendor without a facility to join one", async () => {
  const { onNavigate } = await renderCrew([]);

  await pressButton("Join a facility");

  expect(onNavigate).toHaveBeenCalledWith("JoinFacility", undefined);
});
