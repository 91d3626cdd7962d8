import { screen, waitFor } from "@testing-library/react-native";
import { buildEmployee, buildGroup } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import { buildOwnVendor } from "../../../dev/records/vendors";
import { fillField, pressButton, pressControl } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { PeopleScreen } from "./PeopleScreen";

function renderPeople(employees = [buildEmployee()]) {
  server.setResponse("getVendor", buildOwnVendor());
  server.setResponse("listGroups", buildPage([buildGroup({ id: "group-2", name: "Night crew" })]));
  server.setResponse("listEmployees", buildPage(employees));
  return renderScreen(PeopleScreen, { role: "vendor_admin" });
}

function waitForQuery(query) {
  return waitFor(() => expect(server.listRequests("listEmployees").at(-1).query).toEqual(query));
}

it("opens an employee", async () => {
  const { onNavigate } = await renderPeople([buildEmployee({ id: "employee-7" })]);

  await pressButton(/Marisol Vega/);

  expect(onNavigate).toHaveBeenCalledWith("EmployeeDetail", { employeeId: "employee-7" });
});

it("searches on the server", async () => {
  await renderPeople();

  await fillField("Search by name", " vega ");

  await waitForQuery({ search: "vega" });
});

it.each([
  ["Not submitted", { status: "invited" }],
  ["Night crew", { groupId: "group-2" }],
])("filters by %s", async (label, expectedQuery) => {
  await renderPeople();

  await pressControl("radio", label);

  await waitForQuery(expectedQuery);
});

it("says when a search has no matches", async () => {
  await renderPeople();
  await screen.findByText("Marisol Vega");
  server.setResponse("listEmployees", buildPage([]));

  await fillField("Search by name", "nobody");

  expect(await screen.findByText("No matches")).toBeOnTheScreen();
});

it("offers the import to a vendor without employees", async () => {
  const { onNavigate } = await renderPeople([]);

  await pressButton(/Import people/);

  expect(onNavigate).toHaveBeenCalledWith("EmployeeImport", undefined);
});
