import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildLocation } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { buildStaffMember } from "../../../dev/records/staff";
import { pressButton, pressControl, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { StaffEditorScreen } from "./StaffEditorScreen";

function renderEditor(memberValues) {
  server.setResponse("getStaffMember", buildStaffMember(memberValues));
  server.setResponse(
    "listLocations",
    buildPage([buildLocation({ id: "location-1", name: "Lobby" })]),
  );
  return renderScreen(StaffEditorScreen, { role: "admin", params: { membershipId: "security-1" } });
}

async function setAllLocations(isOn) {
  await fireEventAsync(await screen.findByLabelText("All locations"), "valueChange", isOn);
}

it("changes the role", async () => {
  await renderEditor({ role: "security" });

  await pressControl("radio", /Facility admin/);
  await pressButton("Save");

  expect((await waitForRequest("updateStaffMember")).body.role).toBe("admin");
});

it("limits a member to the chosen locations", async () => {
  await renderEditor({ locationIds: [] });

  await setAllLocations(false);
  await pressControl("checkbox", "Lobby");
  await pressButton("Save");

  expect((await waitForRequest("updateStaffMember")).body.locationIds).toEqual(["location-1"]);
});

it("lifts the limit when All locations is turned on", async () => {
  await renderEditor({ locationIds: ["location-1"] });

  await setAllLocations(true);
  await pressButton("Save");

  expect((await waitForRequest("updateStaffMember")).body.locationIds).toEqual([]);
});

it("refuses a limit whose last location is unchecked", async () => {
  await renderEditor({ locationIds: ["location-1"] });

  await pressControl("checkbox", "Lobby");
  await pressButton("Save");

  expect(await screen.findByText("Choose at least one location.")).toBeOnTheScreen();
});
