import { admitEmployee } from "../support/admitEmployee";
import { pressButtons } from "../support/buttons";
import { createAdminWithLocation } from "../support/createAdminWithLocation";
import { defineScenes } from "../support/defineScenes";
import { createTenant } from "../support/tenant";

function scanCode({ employee, location }) {
  return employee.api.post("/visits/scan", {
    qrToken: location.qrToken,
    position: { lat: location.lat, lng: location.lng },
  });
}

/** One denied alarm and one that still waits. */
async function createTenantWithAlarms() {
  const tenant = await createTenant({ accessWindow: { toDate: "2020-01-02" } });
  const { id } = await scanCode(tenant);
  await tenant.security.api.post(`/visits/${id}/decision`, {
    decision: "deny",
    denyReasonCode: "not_expected",
  });
  await scanCode(tenant);
  return tenant;
}

async function createAdminWithAlarms() {
  return (await createTenantWithAlarms()).admin;
}

async function createAdminWithFlaggedVisit() {
  const tenant = await createTenant();
  const { admin, employee, vendor } = tenant;
  await admitEmployee(tenant, employee);
  await admin.api.patch(`/vendors/${vendor.id}/access`, {
    status: "suspended",
    reason: "Contract under review",
  });
  return admin;
}

function buildVisitPath(isMatch) {
  return async (user) => {
    const { items } = await user.api.get("/visits");
    return `/live/visit-detail?visitId=${items.find(isMatch).id}`;
  };
}

const buildOnSitePath = buildVisitPath(
  ({ state, assignments }) => state === "granted" && assignments.length > 1,
);

defineScenes("live", [
  { name: "admin", user: "admin", path: "/live", hasQuery: true, isMain: true },
  { name: "security", user: "security", path: "/live", isMain: true },
  { name: "location-sheet", user: "admin", path: "/live", prepare: pressButtons("All locations") },
  { name: "export-sheet", user: "admin", path: "/live", prepare: pressButtons("Export") },
  { name: "search", user: "security", path: "/live/on-site-search", hasQuery: true },
  {
    name: "search-no-results",
    user: "security",
    path: "/live/on-site-search",
    prepare: async (page) => {
      await page.getByRole("textbox", { name: "Search by name" }).fill("Zelda");
      await page.getByText("No matches").waitFor();
    },
  },
  { name: "first-run", user: createAdminWithLocation, path: "/live", isMain: true },
  { name: "empty-with-queue", user: createAdminWithAlarms, path: "/live" },
  { name: "flagged", user: createAdminWithFlaggedVisit, path: "/live" },
  { name: "alarms", user: createAdminWithAlarms, path: "/live/recent-alarms", hasQuery: true },
  { name: "alarms-empty", user: createAdminWithLocation, path: "/live/recent-alarms" },
  { name: "visit", user: "admin", path: buildOnSitePath, hasQuery: true, isMain: true },
  {
    name: "visit-check-out-sheet",
    user: "admin",
    path: buildOnSitePath,
    prepare: pressButtons("Check out"),
  },
  { name: "visit-overdue", user: "security", path: buildVisitPath(({ isOverdue }) => isOverdue) },
  { name: "visit-ended", user: "admin", path: buildVisitPath(({ checkOutAt }) => checkOutAt) },
  {
    name: "visit-flagged",
    user: createAdminWithFlaggedVisit,
    path: buildVisitPath(({ flag }) => flag),
  },
  {
    name: "visit-alarm",
    user: createAdminWithAlarms,
    path: buildVisitPath(({ state }) => state === "alarm"),
  },
  {
    name: "visit-denied",
    user: createAdminWithAlarms,
    path: buildVisitPath(({ state }) => state === "denied"),
  },
]);
