import { screen } from "@testing-library/react-native";
import { buildMembership } from "../../../dev/records/account";
import { buildLocation, buildResource } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { LocationsScreen } from "./LocationsScreen";

it("counts each location's active docks and elevators", async () => {
  const resources = [
    buildResource({ kind: "dock" }),
    buildResource({ kind: "elevator", active: false }),
  ];
  server.setResponse("listLocations", buildPage([buildLocation({ resources })]));

  await renderScreen(LocationsScreen, { role: "admin" });

  expect(await screen.findByText("1 dock")).toBeOnTheScreen();
});

it("opens the editor from the empty state", async () => {
  server.setResponse("listLocations", buildPage([]));
  const { onNavigate } = await renderScreen(LocationsScreen, { role: "admin" });
  await screen.findByText("No locations yet");

  await pressButton("Add location");

  expect(onNavigate).toHaveBeenCalledWith("LocationEditor", undefined);
});

it("loads the list on Try again after a failure", async () => {
  server.setError("listLocations", 500, { code: "internal_error" });
  await renderScreen(LocationsScreen, { role: "admin" });
  await screen.findByText("This didn’t load");
  server.setResponse("listLocations", buildPage([buildLocation({ name: "Lobby" })]));

  await pressButton("Try again");

  expect(await screen.findByText("Lobby")).toBeOnTheScreen();
});

it("offers a location-limited admin no way to add a location", async () => {
  server.setResponse("listLocations", buildPage([buildLocation()]));

  await renderScreen(LocationsScreen, {
    membership: buildMembership("admin", { locationIds: ["location-1"] }),
  });
  await screen.findByText("Loading dock");

  expect(screen.queryByRole("button", { name: "Add location" })).not.toBeOnTheScreen();
});
