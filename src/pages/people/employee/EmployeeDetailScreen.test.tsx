import { screen } from "@testing-library/react-native";
import { buildOwnerRequirements } from "../../../../dev/records/documents";
import { buildEmployee, buildEmployeeFacility } from "../../../../dev/records/employees";
import { buildPage } from "../../../../dev/records/page";
import { buildOwnVendor } from "../../../../dev/records/vendors";
import { pressButton, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { EmployeeDetailScreen } from "./EmployeeDetailScreen";

const SUBMISSION_REQUEST = { params: { id: "employee-1" }, body: { facilityId: "facility-1" } };

function renderEmployee(values = {}) {
  server.setResponse("getEmployee", buildEmployee(values));
  server.setResponse("getVendor", buildOwnVendor());
  server.setResponse("listDocuments", buildPage([]));
  server.setResponse("getDocumentRequirements", buildOwnerRequirements({ facilities: [] }));
  return renderScreen(EmployeeDetailScreen, {
    role: "vendor_admin",
    params: { employeeId: "employee-1" },
  });
}

it("submits the employee to a facility", async () => {
  await renderEmployee({ facilities: [] });

  await pressButton("Submit");

  expect(await waitForRequest("submitEmployee")).toMatchObject(SUBMISSION_REQUEST);
});

it("disables Submit without a portrait", async () => {
  await renderEmployee({ facilities: [], portraitId: null });

  expect(await screen.findByRole("button", { name: "Submit" })).toBeDisabled();
});

it("shows a facility's reason for a rejection", async () => {
  await renderEmployee({
    facilities: [buildEmployeeFacility({ status: "rejected", reason: "Blurry ID" })],
  });

  expect(await screen.findByText("Blurry ID")).toBeOnTheScreen();
});

it("submits a rejected employee again", async () => {
  await renderEmployee({ facilities: [buildEmployeeFacility({ status: "rejected" })] });

  await pressButton(/Harbor Tower/);
  await pressButton(/Submit again/);

  expect(await waitForRequest("submitEmployee")).toMatchObject(SUBMISSION_REQUEST);
});

it("withdraws the employee after a confirmation", async () => {
  await renderEmployee();

  await pressButton(/Harbor Tower/);
  await pressButton(/Withdraw/);
  await screen.findByText("Withdraw from Harbor Tower?");
  await pressButton("Withdraw");

  expect(await waitForRequest("withdrawEmployee")).toMatchObject(SUBMISSION_REQUEST);
});

it("disables the employee after a confirmation", async () => {
  await renderEmployee();

  await pressButton("More actions");
  await pressButton(/Disable employee/);
  await pressButton("Disable");

  expect((await waitForRequest("disableEmployee")).params).toEqual({ id: "employee-1" });
});

it("enables a disabled employee", async () => {
  await renderEmployee({ status: "disabled" });

  await pressButton("Enable employee");

  expect((await waitForRequest("enableEmployee")).params).toEqual({ id: "employee-1" });
});

it("sends the invitation again", async () => {
  await renderEmployee({ hasAccount: false, email: "noah@example.com" });

  await pressButton("Resend invitation");

  expect((await waitForRequest("createInvitation")).body).toEqual({
    email: "noah@example.com",
    role: "employee",
  });
});
