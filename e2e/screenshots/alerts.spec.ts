import { defineScenes } from "../support/defineScenes";
import { createNewVendorAdmin } from "../support/newUsers";
import { createVendorWithTwoFacilities } from "../support/vendorWithTwoFacilities";

defineScenes("alerts", [
  { name: "admin", user: "admin", path: "/live/alerts" },
  {
    name: "vendor",
    user: createVendorWithTwoFacilities,
    path: "/alerts",
    hasQuery: true,
    isMain: true,
  },
  { name: "empty", user: createNewVendorAdmin, path: "/alerts" },
]);
