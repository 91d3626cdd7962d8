import { expect, it } from "vitest";
import { employees } from "../../src/db/schema/employees.js";
import { invitations } from "../../src/db/schema/invitations.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { listRows } from "../support/rows.js";
import { clock } from "../support/testServer.js";

function joinVendor(user, { inviteCode }) {
  return user.api.post("/vendors/join").send({ inviteCode, fullName: "Ana Ruiz" });
}

async function enrollUser(vendorAdmin, { email }) {
  const response = await vendorAdmin.api
    .post("/employees")
    .send({ fullName: "Ana María Ruiz", email });
  return response.body;
}

it("creates an employee with status invited", async () => {
  const { vendor } = await createVendor();

  const { body: employee } = await joinVendor(await createUser(), vendor);

  expect(employee).toMatchObject({ vendorId: vendor.id, fullName: "Ana Ruiz", status: "invited" });
});

it("hides the new employee from the vendor's facility", async () => {
  const { vendor, admin } = await createTenant();

  const { body: employee } = await joinVendor(await createUser(), vendor);

  expect((await admin.api.get(`/employees/${employee.id}`)).status).toBe(404);
});

it("claims the record enrolled with the user's address, and keeps its name", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const user = await createUser();
  const { id } = await enrollUser(vendorAdmin, user);

  await joinVendor(user, vendor);

  expect(await listRows(employees)).toMatchObject([
    { id, userId: user.userId, fullName: "Ana María Ruiz" },
  ]);
});

it("closes the invitation of a claimed record", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const user = await createUser();
  await enrollUser(vendorAdmin, user);

  await joinVendor(user, vendor);

  expect(await listRows(invitations)).toEqual([]);
});

it("returns one employee to concurrent requests of one user", async () => {
  const { vendor } = await createVendor();
  const user = await createUser();

  const responses = await Promise.all([joinVendor(user, vendor), joinVendor(user, vendor)]);

  const [{ id }] = await listRows(employees);
  expect(responses).toMatchObject([{ body: { id } }, { body: { id } }]);
});

it("leaves a disabled employee disabled", async () => {
  const { vendor } = await createVendor();
  const employee = await createEmployee(vendor, { disabledAt: clock.getCurrentTime() });

  const response = await joinVendor(employee, vendor);

  expect(response.body).toMatchObject({ id: employee.id, status: "disabled" });
});

it("gives a user without a name the employee's name", async () => {
  const { vendor } = await createVendor();
  const user = await createUser({ fullName: null });

  await joinVendor(user, vendor);

  expect((await user.api.get("/me")).body.fullName).toBe("Ana Ruiz");
});

it("refuses a code that has been regenerated", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await vendorAdmin.api.post(`/vendors/${vendor.id}/regenerate-invite-code`);

  const response = await joinVendor(await createUser(), vendor);

  expect(response).toMatchObject({ status: 404, body: { code: "invite_code_not_found" } });
});
