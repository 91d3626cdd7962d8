import { defineScenes } from "../support/defineScenes";
import { createVendor } from "../support/tenant";

defineScenes("alerts", [
  { name: "admin", user: "admin", path: "/live/alerts" },
  { name: "vendor", user: "vendor", path: "/alerts", hasQuery: true, isMain: true },
  { name: "employee", user: "employee", path: "/alerts" },
  { name: "empty", user: async () => (await createVendor()).vendorAdmin, path: "/alerts" },
]);
