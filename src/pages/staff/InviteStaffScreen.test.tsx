import { screen } from "@testing-library/react-native";
import { buildLocation } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { InviteStaffScreen } from "./InviteStaffScreen";

beforeEach(() => server.setResponse("listLocations", buildPage([buildLocation()])));

it("invites a security officer for all locations by default", async () => {
  await renderScreen(InviteStaffScreen, { role: "admin" });

  await fillField("Email", "omar@example.com");
  await pressButton("Send invitation");

  expect((await waitForRequest("createInvitation")).body).toEqual({
    email: "omar@example.com",
    role: "security",
    locationIds: [],
  });
});

it("invites a further admin for a vendor", async () => {
  await renderScreen(InviteStaffScreen, { role: "vendor_admin" });

  await fillField("Email", "ana@example.com");
  await pressButton("Send invitation");

  expect((await waitForRequest("createInvitation")).body).toEqual({
    email: "ana@example.com",
    role: "vendor_admin",
  });
});

it("says that the person is already a member", async () => {
  server.setError("createInvitation", 409, { code: "already_member" });
  await renderScreen(InviteStaffScreen, { role: "admin" });

  await fillField("Email", "omar@example.com");
  await pressButton("Send invitation");

  expect(await screen.findByText("This person is already on the team.")).toBeOnTheScreen();
});

it("offers no way to send while the role cannot be chosen", async () => {
  server.setError("listLocations", 503, { code: "unavailable" });

  await renderScreen(InviteStaffScreen, { role: "admin" });
  await screen.findByText("This didn’t load");

  expect(screen.queryByRole("button", { name: "Send invitation" })).not.toBeOnTheScreen();
});
