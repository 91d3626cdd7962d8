import { screen } from "@testing-library/react-native";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildFacility } from "../../../dev/records/facilities";
import { buildPendingInvitation } from "../../../dev/records/staff";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { SettingsScreen } from "./SettingsScreen";

it.each(["$2,000,000", "45 days", "General liability · Photo ID", "Lockout is on"])(
  "summarizes the rules with %s",
  async (expectedText) => {
    server.setResponse(
      "getFacility",
      buildFacility({ minimumLiabilityAmount: 2_000_000, warnDays: 45, lockoutOnExpiry: true }),
    );

    await renderScreen(SettingsScreen, { role: "admin" });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ["Locations", /^Locations/],
  ["Staff", /Staff and roles/],
  ["InviteVendor", /Invite a vendor/],
  ["AuditTrail", /Audit trail/],
  ["Account", /^Account/],
])("opens %s even when the facility fails to load", async (screenName, rowName) => {
  server.setError("getFacility", 503, { code: "unavailable" });
  const { onNavigate } = await renderScreen(SettingsScreen, { role: "admin" });
  await screen.findByRole("button", { name: "Try again" });

  await pressButton(rowName);

  expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
});

it("hides staff and editing from an admin with a location limit", async () => {
  server.setResponse("getFacility", buildFacility());

  await renderScreen(SettingsScreen, {
    membership: buildMembership("admin", { locationIds: ["location-1"] }),
  });

  await screen.findByText("Lockout is off");
  expect(screen.queryAllByRole("button", { name: /Edit|Staff and roles/ })).toHaveLength(0);
});

it("counts the user's pending invitations on the Account row", async () => {
  const account = buildAccount({
    memberships: [buildMembership("admin")],
    invitations: [buildPendingInvitation()],
  });

  await renderScreen(SettingsScreen, { account });

  expect(await screen.findByText("1 invitation")).toBeOnTheScreen();
});
