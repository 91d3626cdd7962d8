import { expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/durations.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { clock } from "../support/testServer.js";

async function inviteUser(inviter, values = { role: "security" }) {
  const user = await createUser();
  const { body } = await inviter.api.post("/invitations").send({ email: user.email, ...values });
  return { user, invitationPath: `/invitations/${body.id}` };
}

it("grants the invited role and location limit", async () => {
  const { admin, facility, location } = await createFacility();
  const access = { role: "security", locationIds: [location.id] };
  const { user, invitationPath } = await inviteUser(admin, access);

  const response = await user.api.post(`${invitationPath}/accept`);

  expect(response.body).toMatchObject({ ...access, organizationId: facility.id });
});

it("adds a further vendor admin", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const { user, invitationPath } = await inviteUser(vendorAdmin, { role: "vendor_admin" });

  const response = await user.api.post(`${invitationPath}/accept`);

  expect(response.body).toMatchObject({ role: "vendor_admin", organizationId: vendor.id });
});

it("links an enrolled employee to the account", async () => {
  const { vendorAdmin } = await createVendor();
  const user = await createUser();
  const { body: employee } = await vendorAdmin.api
    .post("/employees")
    .send({ fullName: "Ana Ruiz", email: user.email });
  const [invitation] = (await user.api.get("/me")).body.invitations;

  const response = await user.api.post(`/invitations/${invitation.id}/accept`);

  expect(response.body).toMatchObject({ id: employee.id, role: "employee" });
});

it("creates one membership when it is accepted twice at the same time", async () => {
  const { admin } = await createFacility();
  const { user, invitationPath } = await inviteUser(admin);

  await Promise.all([
    user.api.post(`${invitationPath}/accept`),
    user.api.post(`${invitationPath}/accept`),
  ]);

  expect((await user.api.get("/me")).body).toMatchObject({
    memberships: [{ role: "security" }],
    invitations: [],
  });
});

it.each([
  [200, "1 ms before", 14 * DAY_MS - 1],
  [404, "exactly at", 14 * DAY_MS],
])("returns %i %s the end of 14 days", async (expectedStatus, _description, elapsedMs) => {
  const { admin } = await createFacility();
  const { user, invitationPath } = await inviteUser(admin);
  clock.advanceTime(elapsedMs);

  const response = await user.api.post(`${invitationPath}/accept`);

  expect(response.status).toBe(expectedStatus);
});

it("refuses a revoked invitation", async () => {
  const { admin } = await createFacility();
  const { user, invitationPath } = await inviteUser(admin);
  await admin.api.delete(invitationPath);

  const response = await user.api.post(`${invitationPath}/accept`);

  expect(response).toMatchObject({ status: 404, body: { code: "invitation_not_found" } });
});

it("deletes a declined invitation without adding a membership", async () => {
  const { admin } = await createFacility();
  const { user, invitationPath } = await inviteUser(admin);

  await user.api.post(`${invitationPath}/decline`);

  expect((await user.api.get("/me")).body).toMatchObject({ memberships: [], invitations: [] });
});
