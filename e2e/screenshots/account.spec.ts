import { generateEmail, signInUser } from "../support/apiUsers";
import { defineScenes } from "../support/defineScenes";
import { createFacility, createSecurityOfficer } from "../support/tenant";

function createNewUser() {
  return signInUser(generateEmail("lena"), "Lena Park");
}

async function createInvitedUser() {
  const [user, { admin }] = await Promise.all([createNewUser(), createFacility()]);
  await admin.api.post("/invitations", { email: user.email, role: "security" });
  return user;
}

async function createUserWithSeveralMemberships() {
  const user = await createInvitedUser();
  await user.api.post("/vendors", { name: "Apex Elevator", contactEmail: user.email });
  await user.api.post("/facilities", {
    name: "Eastgate Medical Center and Outpatient Surgery Pavilion",
    timezone: "America/Chicago",
  });
  return user;
}

async function createLastAdmin() {
  const { admin } = await createFacility();
  await createSecurityOfficer(admin);
  return admin;
}

defineScenes("onboarding", [
  { name: "name", user: () => signInUser(generateEmail("lena")) },
  { name: "choices", user: createNewUser, isMain: true },
  { name: "invited", user: createInvitedUser, isMain: true },
  {
    name: "decline-sheet",
    user: createInvitedUser,
    prepare: (page) => page.getByRole("button", { name: "Decline" }).click(),
  },
  { name: "create-facility", user: createNewUser, path: "/create-facility" },
  {
    name: "time-zone-sheet",
    user: createNewUser,
    path: "/create-facility",
    prepare: (page) => page.getByRole("button", { name: "Time zone: New York" }).click(),
  },
  { name: "create-vendor", user: createNewUser, path: "/create-vendor" },
  {
    name: "join-vendor-unknown-code",
    user: createNewUser,
    prepare: async (page) => {
      await page.getByRole("button", { name: "Join with a code" }).click();
      await page.getByLabel("Invite code").fill("K7QM-0000");
      await page.getByRole("button", { name: "Join company" }).click();
      await page.getByText("That code isn’t recognized").waitFor();
    },
  },
]);

defineScenes("account", [
  { name: "account", user: "security", path: "/account", isMain: true },
  { name: "memberships", user: createUserWithSeveralMemberships, path: "/account" },
  {
    name: "offline",
    user: "security",
    path: "/account",
    prepare: (page) => page.context().setOffline(true),
  },
  {
    name: "name-sheet",
    user: "employee",
    path: "/account",
    prepare: (page) => page.getByRole("button", { name: "Edit name" }).click(),
  },
  {
    name: "sign-out-sheet",
    user: "security",
    path: "/account",
    prepare: (page) => page.getByRole("button", { name: "Sign out" }).click(),
  },
  {
    name: "deletion-sheet",
    user: "employee",
    path: "/account",
    prepare: (page) => page.getByRole("button", { name: "Delete account" }).click(),
  },
  {
    name: "handover",
    user: createLastAdmin,
    path: "/settings/account",
    prepare: async (page) => {
      await page.getByRole("button", { name: "Delete account" }).click();
      await page.getByRole("button", { name: "Delete my account" }).click();
      await page.getByText("other people still use it").waitFor();
    },
  },
]);
