import { defineScenes } from "../support/defineScenes";
import { createFacility, createTenant, createVendor } from "../support/tenant";
import { createVendorWithTwoFacilities } from "../support/vendorWithTwoFacilities";

async function buildReadinessPath(vendorAdmin) {
  const { items } = await vendorAdmin.api.get("/readiness/totals");
  return `/vendor-home/readiness?facilityId=${items[0].facilityId}`;
}

async function createJoinedVendor() {
  const { facility } = await createFacility();
  const { vendorAdmin } = await createVendor();
  await vendorAdmin.api.post("/facilities/join", { inviteCode: facility.inviteCode });
  return vendorAdmin;
}

defineScenes("vendor-home", [
  { name: "home", user: "vendor", hasQuery: true, isMain: true },
  { name: "first-run", user: createJoinedVendor },
  { name: "two-facilities", user: createVendorWithTwoFacilities, isMain: true },
  { name: "readiness", user: "vendor", path: buildReadinessPath, hasQuery: true, isMain: true },
  {
    name: "readiness-filtered",
    user: "vendor",
    path: buildReadinessPath,
    prepare: (page) => page.getByRole("radio", { name: "Needs attention" }).click(),
  },
  {
    name: "access-hours-sheet",
    user: "vendor",
    path: buildReadinessPath,
    prepare: (page) => page.getByRole("button", { name: /^Access hours/ }).click(),
  },
  {
    name: "readiness-filtered-empty",
    user: async () => (await createTenant()).vendorAdmin,
    path: buildReadinessPath,
    prepare: (page) => page.getByRole("radio", { name: "Needs attention" }).click(),
  },
  { name: "readiness-denied", user: createVendorWithTwoFacilities, path: buildReadinessPath },
  { name: "readiness-empty", user: createJoinedVendor, path: buildReadinessPath },
]);
