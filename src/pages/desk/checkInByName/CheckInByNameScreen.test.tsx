import { screen, waitFor } from "@testing-library/react-native";
import { buildEmployee } from "../../../../dev/records/employees";
import { buildLocation } from "../../../../dev/records/locations";
import { buildPage } from "../../../../dev/records/page";
import { buildGrantedVisit, buildVisit } from "../../../../dev/records/visits";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { CheckInByNameScreen } from "./CheckInByNameScreen";

function renderEmployees({ employees = [buildEmployee()], locations = [buildLocation()] } = {}) {
  server.setResponse("listEmployees", buildPage(employees));
  server.setResponse("listLocations", buildPage(locations));
  return renderScreen(CheckInByNameScreen, { role: "security" });
}

it("explains where employees come from when there are none", async () => {
  await renderEmployees({ employees: [] });

  expect(await screen.findByText("No employees yet")).toBeOnTheScreen();
});

it("searches on the server", async () => {
  await renderEmployees();

  await fillField("Search by name", "vega");

  await waitFor(() =>
    expect(server.listRequests("listEmployees").at(-1).query).toEqual({ search: "vega" }),
  );
});

it("starts a visit at the chosen location", async () => {
  await renderEmployees({
    locations: [buildLocation(), buildLocation({ id: "lobby", name: "Lobby" })],
  });

  await pressButton(/Marisol Vega/);
  await pressControl("radio", "Lobby");
  await pressButton("Start check-in");

  expect((await waitForRequest("checkInByName")).body).toEqual({
    employeeId: "employee-1",
    locationId: "lobby",
  });
});

it("opens the new request at the desk", async () => {
  server.setResponse("checkInByName", buildVisit({ id: "visit-1" }));
  const { onNavigate } = await renderEmployees();

  await pressButton(/Marisol Vega/);
  await pressButton("Start check-in");

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Desk", { visitId: "visit-1" }));
});

it("says so when the employee is already on site", async () => {
  server.setResponse("checkInByName", buildGrantedVisit({ locationName: "Lobby" }));
  await renderEmployees();

  await pressButton(/Marisol Vega/);
  await pressButton("Start check-in");

  expect(await screen.findByText("Marisol Vega is already on site at Lobby.")).toBeOnTheScreen();
});
