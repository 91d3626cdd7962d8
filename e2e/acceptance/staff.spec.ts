import { generateEmail } from "../support/apiUsers";
import { takeMail } from "../support/mailbox";
import { signUpUser } from "../support/signUp";
import { createFacility, createSecurityOfficer } from "../support/tenant";
import { expect, test } from "../support/test";

test("an invited officer signs up, accepts and appears on the admin's staff list", async ({
  openApp,
}) => {
  const email = generateEmail("omar");
  const { admin } = await createFacility();
  const adminPage = await openApp(admin, { path: "/settings/staff" });
  await adminPage.getByRole("button", { name: "Invite staff" }).first().click();
  await adminPage.getByLabel("Email").fill(email);
  await adminPage.getByRole("button", { name: "Send invitation" }).click();
  await takeMail(email, /^Join Harbor Tower/);

  const officerPage = await openApp();
  await signUpUser(officerPage, email, "Omar Haddad");
  await officerPage.getByRole("button", { name: "Accept" }).click();

  await expect(officerPage.getByRole("tab", { name: "Desk" })).toBeVisible();
  await expect(adminPage.getByRole("button", { name: "Omar Haddad" })).toBeVisible();
});

test("a removed officer's open app leaves the facility at once", async ({ openApp }) => {
  const { admin } = await createFacility();
  const officerPage = await openApp(await createSecurityOfficer(admin));
  await expect(officerPage.getByRole("tab", { name: "Desk" })).toBeVisible();
  const adminPage = await openApp(admin, { path: "/settings/staff" });

  await adminPage.getByRole("button", { name: "Omar Haddad" }).click();
  await adminPage.getByRole("button", { name: "Remove" }).click();
  await adminPage
    .getByRole("dialog", { name: "Remove Omar Haddad?" })
    .getByRole("button", { name: "Remove" })
    .click();

  await expect(officerPage.getByRole("heading", { name: "Welcome" })).toBeVisible();
});
