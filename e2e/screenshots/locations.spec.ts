import { defineScenes } from "../support/defineScenes";
import { createFacility, createLocation } from "../support/tenant";

async function createAdminWithInactiveLocation() {
  const { admin } = await createFacility();
  const location = await createLocation(admin);
  await admin.api.patch(`/locations/${location.id}`, { active: false });
  return admin;
}

function buildLocationPath(screenPath) {
  return async (admin) => {
    const { items } = await admin.api.get("/locations");
    return `/settings/${screenPath}?locationId=${items[0].id}`;
  };
}

defineScenes("locations", [
  { name: "list", user: "admin", path: "/settings/locations", hasQuery: true, isMain: true },
  { name: "empty", user: async () => (await createFacility()).admin, path: "/settings/locations" },
  {
    name: "detail-empty",
    user: createAdminWithInactiveLocation,
    path: buildLocationPath("location-detail"),
  },
  { name: "detail", user: "admin", path: buildLocationPath("location-detail"), hasQuery: true },
  {
    name: "resource-sheet",
    user: "admin",
    path: buildLocationPath("location-detail"),
    prepare: (page) => page.getByRole("button", { name: "Add", exact: true }).click(),
  },
  {
    name: "resource-edit-sheet",
    user: "admin",
    path: buildLocationPath("location-detail"),
    prepare: (page) => page.getByRole("button", { name: "Bay 1" }).click(),
  },
  {
    name: "disable-sheet",
    user: "admin",
    path: buildLocationPath("location-detail"),
    prepare: (page) => page.getByRole("switch", { name: "Accept check-ins" }).click(),
  },
  {
    name: "editor-invalid",
    user: "admin",
    path: "/settings/location-editor",
    prepare: (page) => page.getByRole("button", { name: "Save" }).click(),
  },
  { name: "editor", user: "admin", path: buildLocationPath("location-editor"), hasQuery: true },
  {
    name: "position-denied",
    user: "admin",
    path: "/settings/location-editor",
    prepare: async (page) => {
      await page.context().grantPermissions([]);
      await page.getByRole("button", { name: "Use my position" }).click();
      await page.getByText("Location access is off").waitFor();
      await page.getByText("From 50 to 2000").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "discard-sheet",
    user: "admin",
    path: "/settings/location-editor",
    prepare: async (page) => {
      await page.getByLabel("Location name").fill("North gate");
      await page.getByRole("button", { name: "Back" }).click();
    },
  },
  {
    name: "qr-code",
    user: "admin",
    path: buildLocationPath("location-qr-code"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "qr-code-inactive",
    user: createAdminWithInactiveLocation,
    path: buildLocationPath("location-qr-code"),
  },
  {
    name: "regenerate-sheet",
    user: "admin",
    path: buildLocationPath("location-qr-code"),
    prepare: (page) => page.getByRole("button", { name: "Replace this code" }).click(),
  },
]);
