import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { connectSocket } from "../support/socketClient.js";

it("lists every membership of the user", async () => {
  const { admin } = await createFacility({ name: "Harbor Tower" });
  const { vendor } = await createVendor({ name: "Apex Elevator" });
  const employee = await createEmployee(vendor, { user: admin });

  const response = await admin.api.get("/me");

  expect(response.body.memberships).toMatchObject([
    { id: employee.id, role: "employee", organizationName: "Apex Elevator", timezone: null },
    {
      id: admin.membershipId,
      role: "admin",
      organizationName: "Harbor Tower",
      timezone: "America/New_York",
    },
  ]);
});

it("stores the user's name and locale", async () => {
  const user = await createUser();

  await user.api.patch("/me").send({ fullName: " Ana Ruiz ", locale: "es" });

  expect((await user.api.get("/me")).body).toMatchObject({ fullName: "Ana Ruiz", locale: "es" });
});

it("emits an officer's new name to the facility's admins", async () => {
  const { admin, security } = await createFacility();
  const socket = await connectSocket(admin);

  await security.api.patch("/me").send({ fullName: "Omar Ruiz" });

  expect(await socket.listChanges()).toEqual([
    { entityType: "staff", entityId: security.membershipId },
  ]);
});
