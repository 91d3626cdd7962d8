import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { JoinFacilityScreen } from "./JoinFacilityScreen";

const LINK = { facilityId: "facility-1", vendorId: "vendor-1", name: "Harbor Tower", reason: null };

async function submitInviteCode() {
  await renderScreen(JoinFacilityScreen, { role: "vendor_admin" });
  await fillField("Invite code", "H4RB-7TWR");
  await pressButton("Join facility");
}

it("names the facility that was joined", async () => {
  server.setResponse("joinFacility", { ...LINK, status: "pending" });

  await submitInviteCode();

  expect(await screen.findByText(/^You joined Harbor Tower/)).toBeOnTheScreen();
});

it("promises no review when the facility has already decided", async () => {
  server.setResponse("joinFacility", { ...LINK, status: "denied" });

  await submitInviteCode();

  expect(await screen.findByText("You had already joined Harbor Tower")).toBeOnTheScreen();
});

it("says that an unknown code is not recognized", async () => {
  server.setError("joinFacility", 404, { code: "invite_code_not_found" });

  await submitInviteCode();

  expect(await screen.findByText(/That code isn’t recognized/)).toBeOnTheScreen();
});
