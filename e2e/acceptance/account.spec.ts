import { createEmployee, createVendor } from "../support/tenant";
import { expect, test } from "../support/test";

test("an employee deletes their account and returns to sign-in", async ({ openApp }) => {
  const employee = await createEmployee((await createVendor()).vendor);
  const page = await openApp(employee, { path: "/account" });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByLabel("Work email")).toBeVisible();
  await expect(employee.api.get("/me")).rejects.toThrow("returned 401");
});

test("choosing Spanish translates the app and is stored for alerts and email", async ({
  openApp,
}) => {
  const { vendorAdmin } = await createVendor();
  const page = await openApp(vendorAdmin, { path: "/account" });

  await page.getByRole("radio", { name: "Español" }).click();

  await expect(page.getByRole("heading", { name: "Cuenta" })).toBeVisible();
  await expect.poll(() => vendorAdmin.api.get("/me")).toMatchObject({ locale: "es" });
});
