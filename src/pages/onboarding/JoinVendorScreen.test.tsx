import { screen, waitFor } from "@testing-library/react-native";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildEmployee } from "../../../dev/records/employees";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { JoinVendorScreen } from "./JoinVendorScreen";

it("sends the typed code with the account's name", async () => {
  await renderScreen(JoinVendorScreen, { account: buildAccount({ fullName: "Ana Ruiz" }) });

  await fillField("Invite code", "k7qm-42xd");
  await pressButton("Join company");

  expect((await waitForRequest("joinVendor")).body).toEqual({
    inviteCode: "k7qm-42xd",
    fullName: "Ana Ruiz",
  });
});

it("switches a vendor admin to their new employee membership of the same company", async () => {
  const { store } = await renderScreen(JoinVendorScreen, { role: "vendor_admin" });
  const memberships = [buildMembership("vendor_admin"), buildMembership("employee")];
  server.setResponse("joinVendor", buildEmployee());
  server.setResponse("getAccount", buildAccount({ memberships }));

  await fillField("Invite code", "K7QM-42XD");
  await pressButton("Join company");

  await waitFor(() => expect(store.getState().session.membershipId).toBe("employee-1"));
});

it("says when to try again after too many codes", async () => {
  server.setError("joinVendor", 429, { code: "rate_limited", details: { retryAfterMinutes: 12 } });
  await renderScreen(JoinVendorScreen, { account: buildAccount() });

  await fillField("Invite code", "K7QM-42XD");
  await pressButton("Join company");

  expect(await screen.findByText("Too many attempts. Try again in 12 min.")).toBeOnTheScreen();
});
