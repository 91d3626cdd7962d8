import { expect, it } from "vitest";
import { createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { connectSocket } from "../support/socketClient.js";

it("refuses a socket without a token", async () => {
  await expect(connectSocket({})).rejects.toThrow("unauthenticated");
});

it("refuses a socket that names another user's membership", async () => {
  const { admin, employee } = await createTenant();

  const connection = connectSocket({ ...employee, membershipId: admin.membershipId });

  await expect(connection).rejects.toThrow("membership_not_found");
});

it("emits a location change to the facility's staff", async () => {
  const { admin, security, location } = await createTenant();
  const socket = await connectSocket(security);

  await admin.api.patch(`/locations/${location.id}`).send({ name: "Lobby" });

  expect(await socket.listChanges()).toEqual([{ entityType: "location", entityId: location.id }]);
});

it.each(["admin", "security", "vendorAdmin", "employee"])(
  "emits nothing to another tenant's %s",
  async (memberName) => {
    const [own, foreign] = await Promise.all([createTenant(), createTenant()]);
    const socket = await connectSocket(foreign[memberName]);

    await own.admin.api.patch(`/locations/${own.location.id}`).send({ name: "Lobby" });

    expect(await socket.listChanges()).toEqual([]);
  },
);

it("emits nothing to staff limited to another location", async () => {
  const { facility, admin, location } = await createTenant();
  const lobbyOfficer = await createLobbyStaffMember(facility, "security");
  const socket = await connectSocket(lobbyOfficer);

  await admin.api.patch(`/locations/${location.id}`).send({ name: "North dock" });

  expect(await socket.listChanges()).toEqual([]);
});

it("disconnects the socket at sign-out", async () => {
  const { admin } = await createTenant();
  const socket = await connectSocket(admin);

  await admin.api.post("/auth/sign-out");

  expect(await socket.disconnection).toBe("io server disconnect");
});
