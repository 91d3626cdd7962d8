import { admitEmployee } from "../support/admitEmployee";
import { pressButtons } from "../support/buttons";
import { defineScenes } from "../support/defineScenes";
import { createTenant } from "../support/tenant";

const path = "/settings/audit-trail";

async function createAdminWithEvents() {
  const tenant = await createTenant();
  const { admin, facility, vendor } = tenant;
  await admitEmployee(tenant, tenant.employee);
  await admin.api.patch(`/facilities/${facility.id}`, { lockoutOnExpiry: true, warnDays: 45 });
  await admin.api.patch(`/vendors/${vendor.id}/access`, {
    status: "suspended",
    reason: "Contract under review",
  });
  return admin;
}

defineScenes("audit", [
  { name: "trail", user: createAdminWithEvents, path, hasQuery: true, isMain: true },
  {
    name: "date-sheet",
    user: "admin",
    path,
    prepare: pressButtons("Choose dates"),
  },
  {
    name: "no-results",
    user: "admin",
    path,
    prepare: async (page) => {
      await page.getByRole("textbox", { name: "Search by name" }).fill("Zelda");
      await page.getByText("No matches").waitFor();
    },
  },
]);
