import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { buildMembership } from "../../../dev/records/account";
import { buildFacility } from "../../../dev/records/facilities";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { InviteVendorScreen } from "./InviteVendorScreen";

beforeEach(() => server.setResponse("getFacility", buildFacility({ inviteCode: "H4RB7TWR" })));

it("shares the code with the facility's name", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderScreen(InviteVendorScreen, { role: "admin" });

  await pressButton("Send the invitation");

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Harbor Tower.*H4RB-7TWR/),
  });
});

it("regenerates the code after a confirmation", async () => {
  await renderScreen(InviteVendorScreen, { role: "admin" });

  await pressButton("Replace this code");
  await pressButton("Replace code");

  expect((await waitForRequest("regenerateFacilityInviteCode")).params).toEqual({
    id: "facility-1",
  });
});

it("offers no regeneration to an admin with a location limit", async () => {
  await renderScreen(InviteVendorScreen, {
    membership: buildMembership("admin", { locationIds: ["location-1"] }),
  });

  await screen.findByText("H4RB-7TWR");
  expect(screen.queryByRole("button", { name: "Replace this code" })).not.toBeOnTheScreen();
});
