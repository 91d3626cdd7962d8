import { generateEmail, signInUser } from "../support/apiUsers";
import { pressButtons } from "../support/buttons";
import { defineScenes } from "../support/defineScenes";
import {
  createFacility,
  createLocation,
  createSecurityOfficer,
  createVendor,
} from "../support/tenant";

async function createStaffedFacility() {
  const { admin } = await createFacility();
  const location = await createLocation(admin);
  await createSecurityOfficer(admin);
  await admin.api.post("/invitations", { email: "night.desk@example.com", role: "security" });

  const limitedAdmin = await signInUser(generateEmail("max"), "Maximiliana Fernández de la Torre");
  const invitation = await admin.api.post("/invitations", {
    email: limitedAdmin.email,
    role: "admin",
    locationIds: [location.id],
  });
  await limitedAdmin.api.post(`/invitations/${invitation.id}/accept`);
  return { admin, limitedAdmin };
}

async function createAdminWithStaff() {
  return (await createStaffedFacility()).admin;
}

defineScenes("settings", [
  { name: "settings", user: "admin", path: "/settings", hasQuery: true, isMain: true },
  {
    name: "limited-admin",
    user: async () => (await createStaffedFacility()).limitedAdmin,
    path: "/settings",
  },
  { name: "facility-editor", user: "admin", path: "/settings/facility-editor" },
  { name: "document-rules", user: "admin", path: "/settings/document-rules", hasQuery: true },
  { name: "invite-vendor", user: "admin", path: "/settings/invite-vendor", hasQuery: true },
  {
    name: "regenerate-sheet",
    user: "admin",
    path: "/settings/invite-vendor",
    prepare: pressButtons("Replace this code"),
  },
]);

defineScenes("staff", [
  {
    name: "list",
    user: createAdminWithStaff,
    path: "/settings/staff",
    hasQuery: true,
    isMain: true,
  },
  { name: "empty", user: async () => (await createFacility()).admin, path: "/settings/staff" },
  {
    name: "member-sheet",
    user: "admin",
    path: "/settings/staff",
    prepare: pressButtons(/Omar Haddad/),
  },
  {
    name: "removal-sheet",
    user: "admin",
    path: "/settings/staff",
    prepare: pressButtons(/Omar Haddad/, "Remove"),
  },
  {
    name: "invitation-sheet",
    user: createAdminWithStaff,
    path: "/settings/staff",
    prepare: pressButtons(/night\.desk/),
  },
  {
    name: "revocation-sheet",
    user: createAdminWithStaff,
    path: "/settings/staff",
    prepare: pressButtons(/night\.desk/, "Revoke invitation"),
  },
  { name: "invite", user: "admin", path: "/settings/invite-staff", hasQuery: true },
  {
    name: "editor",
    user: "admin",
    path: async (admin) => {
      const { items } = await admin.api.get("/staff");
      return `/settings/staff-editor?membershipId=${items.at(-1).id}`;
    },
    prepare: async (page) => {
      await page.getByRole("switch", { name: "All locations" }).click();
      await page.getByRole("checkbox", { name: "Lobby" }).click();
    },
    hasQuery: true,
  },
]);

defineScenes("company", [
  {
    name: "profile",
    user: "vendor",
    path: "/vendor-home/company-profile",
    hasQuery: true,
    isMain: true,
  },
  {
    name: "profile-empty",
    user: async () => (await createVendor()).vendorAdmin,
    path: "/vendor-home/company-profile",
  },
  { name: "editor", user: "vendor", path: "/vendor-home/company-editor", hasQuery: true },
  { name: "admins", user: "vendor", path: "/vendor-home/staff" },
  { name: "invite-admin", user: "vendor", path: "/vendor-home/invite-staff" },
  { name: "join-facility", user: "vendor", path: "/vendor-home/join-facility" },
]);
