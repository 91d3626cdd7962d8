import { admitEmployee } from "../support/admitEmployee";
import { approveEmployee, createEmployee, createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

test("a granted visit appears on the Live board in real time and leaves it at check-out", async ({
  openApp,
}) => {
  const { admin, security, employee, location } = await createTenant();
  const adminPage = await openApp(admin);
  await expect(adminPage.getByText("Nobody is on site")).toBeVisible();
  await expect(adminPage.getByText("Connecting")).toHaveCount(0);

  const visit = await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  await security.api.post(`/visits/${visit.id}/decision`, { decision: "grant" });

  await expect(adminPage.getByText("Brightline Cleaning · Loading dock")).toBeVisible();
  await expect(adminPage.getByText("on site from 1 vendor")).toBeVisible();

  const securityPage = await openApp(security, { path: "/live" });
  await securityPage.getByRole("button", { name: "Marisol Vega" }).click();
  await securityPage.getByRole("button", { name: "Check out" }).click();
  await securityPage.getByRole("dialog").getByRole("button", { name: "Check out" }).click();

  await expect(securityPage.getByText("Checked out", { exact: true })).toBeVisible();
  await expect(securityPage.getByRole("dialog")).toHaveCount(0);
  await expect(adminPage.getByText("Nobody is on site")).toBeVisible();
});

test("security finds one of the people on site by name", async ({ openApp }) => {
  const tenant = await createTenant();
  const secondEmployee = await createEmployee(tenant.vendor, "Tom Becker");
  await approveEmployee(tenant, secondEmployee);
  for (const employee of [tenant.employee, secondEmployee]) await admitEmployee(tenant, employee);
  const page = await openApp(tenant.security, { path: "/live" });

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("textbox", { name: "Search by name" }).fill("beck");

  await expect(page.getByRole("button", { name: "Brightline Cleaning" })).toHaveText([
    /Tom Becker/,
  ]);
});
