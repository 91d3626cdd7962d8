import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";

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
