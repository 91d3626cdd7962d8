import { screen } from "@testing-library/react-native";
import { buildEmployee } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import { buildVendor } from "../../../dev/records/vendors";
import { fillField, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VendorEmployeesScreen } from "./VendorEmployeesScreen";

function renderEmployees(employees) {
  server.setResponse("getVendor", buildVendor());
  server.setResponse("listEmployees", buildPage(employees));
  server.setResponse("listExpiringDocuments", buildPage([]));
  return renderScreen(VendorEmployeesScreen, { role: "admin", params: { vendorId: "vendor-1" } });
}

it("marks a pending employee for review", async () => {
  await renderEmployees([buildEmployee({ status: "pending" })]);

  expect(await screen.findByText("Review")).toBeOnTheScreen();
});

it("searches the vendor's employees on the server", async () => {
  await renderEmployees([]);

  await fillField("Search employees", "Lena");
  await screen.findByText("No matches");

  expect(await waitForRequest("listEmployees")).toMatchObject({
    query: { vendorId: "vendor-1", search: "Lena" },
  });
});
