import { expect, it } from "vitest";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { fetchOverview } from "../support/fixtures/overview.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit } from "../support/fixtures/visits.js";

async function createNewFacilityAdmin() {
  const user = await createUser();
  await user.api.post("/facilities").send({ name: "Harbor Tower", timezone: "America/New_York" });
  return user;
}

it("counts a submitted document as pending", async () => {
  const { admin } = await createTenant({ insuranceReview: { status: "submitted" } });

  expect(await fetchOverview(admin)).toMatchObject({ admin: { pendingCount: 1 } });
});

it.each([
  ["2027-02-10", 1],
  ["2027-02-11", 0],
])(
  "on January 11, counts insurance that ends %s as %i expiring",
  async (expiresOn, expiringCount) => {
    const { admin } = await createTenant({ insurance: { expiresOn } });

    expect(await fetchOverview(admin)).toMatchObject({ admin: { expiringCount } });
  },
);

it("gives a new facility a checklist with no step done", async () => {
  const overview = await fetchOverview(await createNewFacilityAdmin());

  expect(overview.admin.setup).toEqual({
    hasLocation: false,
    hasVendor: false,
    hasSecurityOfficer: false,
    hasAccessWindow: false,
  });
});

it("counts an invited officer as a completed step", async () => {
  const admin = await createNewFacilityAdmin();
  await admin.api.post("/invitations").send({ email: "omar@example.com", role: "security" });

  const overview = await fetchOverview(admin);

  expect(overview.admin.setup.hasSecurityOfficer).toBe(true);
});

it("ends the checklist when every step is done", async () => {
  const { admin } = await createTenant();

  expect(await fetchOverview(admin)).toMatchObject({ admin: { setup: null } });
});

it("ends the checklist at the first granted visit", async () => {
  const { admin, location } = await createFacility();
  const { vendor } = await createVendor();
  await createGrantedVisit(await createEmployee(vendor), location);

  expect(await fetchOverview(admin)).toMatchObject({ admin: { setup: null } });
});

it("gives a location-limited admin no checklist", async () => {
  const { facility, location } = await createFacility();
  const admin = await createStaffMember(facility, { role: "admin", locationIds: [location.id] });

  expect(await fetchOverview(admin)).toMatchObject({ admin: { setup: null } });
});
