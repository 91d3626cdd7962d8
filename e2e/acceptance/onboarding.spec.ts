import { generateEmail } from "../support/apiUsers";
import { signUpUser } from "../support/signUp";
import { createFacility, createVendor } from "../support/tenant";
import { expect, test } from "../support/test";

test("check 1: a new admin creates a location, sees its QR code and an empty Live board", async ({
  openApp,
}) => {
  const page = await openApp();
  await signUpUser(page, generateEmail("dana"), "Dana Reyes");
  await page.getByRole("button", { name: "I manage a building" }).click();
  await page.getByLabel("Facility name").fill("Harbor Tower");
  await page.getByRole("button", { name: "Create facility" }).click();

  await page.getByRole("button", { name: "Add a location" }).first().click();
  await page.getByLabel("Location name").fill("Loading dock");
  await page.getByLabel("Latitude").fill("40.7033");
  await page.getByLabel("Longitude").fill("-74.0107");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByLabel("QR code for Loading dock")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Nobody is on site" })).toBeVisible();
});

test("a new employee joins a vendor with its invite code", async ({ openApp }) => {
  const { vendor } = await createVendor();
  const page = await openApp();
  await signUpUser(page, generateEmail("marisol"), "Marisol Vega");

  await page.getByRole("button", { name: "Join with a code" }).click();
  await page.getByLabel("Invite code").fill(vendor.inviteCode.toLowerCase());
  await page.getByRole("button", { name: "Join company" }).click();

  await expect(page.getByRole("heading", { name: "Hi, Marisol" })).toBeVisible();
});

test("a facility admin adds a company and the app switches to it", async ({ openApp }) => {
  const { admin } = await createFacility();
  const page = await openApp(admin, { path: "/settings/account" });

  await page.getByRole("button", { name: "Add a workspace" }).click();
  await page.getByRole("button", { name: "I run a company" }).click();
  await page.getByLabel("Company name").fill("Apex Elevator");
  await page.getByRole("button", { name: "Create company" }).click();

  await expect(page.getByRole("heading", { name: "Apex Elevator" })).toBeVisible();
});
