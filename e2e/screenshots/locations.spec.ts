import { defineScenes } from "../support/defineScenes";

function buildLocationPath(screenPath) {
  return async (admin) => {
    const { items } = await admin.api.get("/locations");
    return `/settings/${screenPath}?locationId=${items[0].id}`;
  };
}

defineScenes("locations", [
  { name: "list", user: "admin", path: "/settings/locations", hasQuery: true, isMain: true },
  { name: "detail", user: "admin", path: buildLocationPath("location-detail"), hasQuery: true },
  {
    name: "resource-sheet",
    user: "admin",
    path: buildLocationPath("location-detail"),
    prepare: (page) => page.getByRole("button", { name: "Add", exact: true }).click(),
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
    name: "qr-code",
    user: "admin",
    path: buildLocationPath("location-qr-code"),
    hasQuery: true,
    isMain: true,
  },
]);
