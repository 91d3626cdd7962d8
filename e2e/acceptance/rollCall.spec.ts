import { admitEmployee } from "../support/admitEmployee";
import { pressButton } from "../support/buttons";
import { approveEmployee, createEmployee, createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

test("three devices complete a roll call, one of them without signal", async ({ openApp }) => {
  const tenant = await createTenant();
  await admitEmployee(tenant, tenant.employee);
  for (const fullName of ["Jonas Weber", "Tom Becker"]) {
    const colleague = await createEmployee(tenant.vendor, fullName);
    await approveEmployee(tenant, colleague);
    await admitEmployee(tenant, colleague);
  }
  const securityPage = await openApp(tenant.security, { path: "/live" });
  const adminPage = await openApp(tenant.admin);
  const employeePage = await openApp(tenant.employee);

  await pressButton(securityPage, "Roll call");
  await pressButton(securityPage, "Start roll call");
  await adminPage.getByRole("button", { name: "Roll call in progress" }).click();
  await expect(adminPage.getByText("3 unaccounted for")).toBeVisible();

  await employeePage.getByRole("button", { name: "I’m safe" }).click();
  await expect(employeePage.getByText("You’re marked safe")).toBeVisible();
  await expect(securityPage.getByText("2 unaccounted for")).toBeVisible();

  await securityPage.context().setOffline(true);
  await securityPage.getByRole("button", { name: "Mark safe · Jonas Weber" }).click();
  await expect(securityPage.getByText("Not sent yet")).toBeVisible();
  await securityPage.context().setOffline(false);
  await expect(adminPage.getByText("1 unaccounted for")).toBeVisible();

  await pressButton(adminPage, "End roll call");
  await pressButton(adminPage.getByRole("dialog"), "End roll call");
  await expect(securityPage.getByRole("heading", { name: "Roll call record" })).toBeVisible();
  await expect(employeePage.getByText("You’re marked safe")).toHaveCount(0);

  await adminPage.getByRole("button", { name: "Print", exact: true }).click();
  const unaccountedTable = adminPage.frameLocator("#print-frame").locator("table").first();
  await expect(unaccountedTable.locator("tbody tr")).toHaveText([/Tom Becker/]);
});
