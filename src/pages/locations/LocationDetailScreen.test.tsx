import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildLocation, buildResource } from "../../../dev/records/locations";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { LocationDetailScreen } from "./LocationDetailScreen";

function renderLocation(location) {
  server.setResponse("getLocation", location);
  return renderScreen(LocationDetailScreen, { role: "admin", params: { locationId: location.id } });
}

it("adds an elevator", async () => {
  await renderLocation(buildLocation({ id: "location-1" }));

  await pressButton("Add dock or elevator");
  await pressControl("radio", "Elevator");
  await fillField("Name", "Freight B");
  await pressButton("Save");

  expect((await waitForRequest("createResource")).body).toEqual({
    locationId: "location-1",
    kind: "elevator",
    label: "Freight B",
  });
});

it("renames a dock", async () => {
  await renderLocation(
    buildLocation({ resources: [buildResource({ id: "dock-1", label: "Bay 2" })] }),
  );

  await pressButton(/Bay 2/);
  await fillField("Name", "Bay 3");
  await pressButton("Save");

  expect(await waitForRequest("updateResource")).toMatchObject({
    params: { id: "dock-1" },
    body: { label: "Bay 3" },
  });
});

it("turns the location off after a confirmation", async () => {
  await renderLocation(buildLocation());

  await fireEventAsync(await screen.findByLabelText("Accept check-ins"), "valueChange", false);
  await pressButton("Turn off");

  expect((await waitForRequest("updateLocation")).body).toEqual({ active: false });
});
