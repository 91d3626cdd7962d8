import { screen } from "@testing-library/react-native";
import { buildMembership } from "../../../dev/records/account";
import { buildLocation } from "../../../dev/records/locations";
import { buildPage } from "../../../dev/records/page";
import { buildInvitation, buildStaffMember } from "../../../dev/records/staff";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { StaffScreen } from "./StaffScreen";

const OWN_MEMBER = buildStaffMember({ id: "admin-1", role: "admin", fullName: "Dana Reyes" });

function renderStaff({ otherMembers = [], invitations = [] } = {}) {
  server.setResponse("listStaff", buildPage([OWN_MEMBER, ...otherMembers]));
  server.setResponse("listInvitations", buildPage(invitations));
  server.setResponse(
    "listLocations",
    buildPage([buildLocation({ id: "location-1", name: "Lobby" })]),
  );
  return renderScreen(StaffScreen, { role: "admin" });
}

async function removeMember(name) {
  await pressButton(new RegExp(name));
  await pressButton("Remove");
  await screen.findByText(`Remove ${name}?`);
  await pressButton("Remove");
}

it("prompts the only member to invite others", async () => {
  await renderStaff();

  expect(await screen.findByText("It’s just you so far")).toBeOnTheScreen();
});

it("names the location to which a member is limited", async () => {
  await renderStaff({ otherMembers: [buildStaffMember({ locationIds: ["location-1"] })] });

  expect(await screen.findByText("Lobby")).toBeOnTheScreen();
});

it("opens a member's editor", async () => {
  const { onNavigate } = await renderStaff({ otherMembers: [buildStaffMember()] });

  await pressButton(/Omar Haddad/);
  await pressButton("Change role or locations");

  expect(onNavigate).toHaveBeenCalledWith("StaffEditor", { membershipId: "security-1" });
});

it("removes a member after a confirmation", async () => {
  await renderStaff({ otherMembers: [buildStaffMember()] });

  await removeMember("Omar Haddad");

  expect((await waitForRequest("removeStaffMember")).params).toEqual({ id: "security-1" });
});

it("says why the last admin cannot be removed", async () => {
  server.setError("removeStaffMember", 409, { code: "last_admin" });
  await renderStaff();

  await removeMember("Dana Reyes");

  expect(await screen.findByText(/Someone has to stay an admin/)).toBeOnTheScreen();
});

it("marks an expired invitation", async () => {
  await renderStaff({ invitations: [buildInvitation({ expiresAt: "2020-01-01T00:00:00Z" })] });

  expect(await screen.findByText("Invitation expired")).toBeOnTheScreen();
});

it("sends an invitation again with its role and location limit", async () => {
  const invitee = { email: "lena@example.com", role: "admin", locationIds: ["location-1"] };
  await renderStaff({ invitations: [buildInvitation(invitee)] });

  await pressButton(/lena@example.com/);
  await pressButton(/Send again/);

  expect((await waitForRequest("createInvitation")).body).toEqual(invitee);
});

it("revokes an invitation after a confirmation", async () => {
  await renderStaff({ invitations: [buildInvitation()] });

  await pressButton(/lena@example.com/);
  await pressButton("Revoke invitation");
  await screen.findByText("Revoke this invitation?");
  await pressButton("Revoke invitation");

  expect((await waitForRequest("revokeInvitation")).params).toEqual({ id: "invitation-1" });
});

it("tells an admin with a location limit who manages the staff", async () => {
  await renderScreen(StaffScreen, {
    membership: buildMembership("admin", { locationIds: ["location-1"] }),
  });

  expect(await screen.findByText("Staff is managed by another admin")).toBeOnTheScreen();
});
