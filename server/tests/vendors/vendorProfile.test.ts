import { expect, it } from "vitest";
import { vendors } from "../../src/db/schema/vendors.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

const NEW_VENDOR = { name: "Apex Elevator", contactEmail: "office@example.com" };

it("creates a vendor with an invite code", async () => {
  const user = await createUser();

  const response = await user.api.post("/vendors").send(NEW_VENDOR);

  expect(response).toMatchObject({
    status: 201,
    body: { ...NEW_VENDOR, inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/) },
  });
});

it("makes the creator the vendor's admin", async () => {
  const user = await createUser();

  const { body: vendor } = await user.api.post("/vendors").send(NEW_VENDOR);

  expect((await user.api.get("/me")).body.memberships).toMatchObject([
    { role: "vendor_admin", organizationId: vendor.id },
  ]);
});

it.each([
  ["name", ""],
  ["contactEmail", "office"],
])("names %s and stores nothing for the value %j", async (field, value) => {
  const user = await createUser();

  const response = await user.api.post("/vendors").send({ ...NEW_VENDOR, [field]: value });

  expectInvalidField(response, field);
  expect(await listRows(vendors)).toEqual([]);
});

it("keeps the contact email when the name is changed", async () => {
  const { vendor, vendorAdmin } = await createVendor();

  await vendorAdmin.api.patch(`/vendors/${vendor.id}`).send({ name: "Brightline Services" });

  expect(await listRows(vendors)).toEqual([{ ...vendor, name: "Brightline Services" }]);
});

it("emits an account change to the employees when the vendor is renamed", async () => {
  const { vendor, vendorAdmin, employee } = await createTenant();
  const socket = await connectSocket(employee);

  await vendorAdmin.api.patch(`/vendors/${vendor.id}`).send({ name: "Brightline Services" });

  await expect
    .poll(socket.listChanges)
    .toContainEqual({ entityType: "account", entityId: employee.userId });
});
