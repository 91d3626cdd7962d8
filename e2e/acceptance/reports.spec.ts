import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { admitEmployee } from "../support/admitEmployee";
import { pressButton } from "../support/buttons";
import { takeMail } from "../support/mailbox";
import { approveEmployee, createEmployee, createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

const HOURS_PATTERN = /^\d+\.\d\d$/;

function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}

async function downloadCsv(page) {
  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "CSV");
  return parseCsv(await readFile(await (await downloadEvent).path()));
}

test("check 9: a saved monthly report lists the month's visits with hours and exports them as CSV", async ({
  openApp,
}) => {
  const tenant = await createTenant();
  const visit = await admitEmployee(tenant, tenant.employee);
  await tenant.employee.api.post(`/visits/${visit.id}/check-out`);
  const page = await openApp(tenant.admin, { path: "/reports" });

  await pressButton(page, /^Monthly hours/);
  await page.getByLabel("Send to").fill("billing@example.com");
  await pressButton(page, "Save report");

  await expect(page.getByText("Marisol Vega").locator("..").getByText(HOURS_PATTERN)).toBeVisible();
  expect(await downloadCsv(page)).toEqual([
    {
      Employee: "Marisol Vega",
      "Checked in": expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      "Checked out": expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      Hours: expect.stringMatching(HOURS_PATTERN),
      Vendor: "Brightline Cleaning",
    },
  ]);
  await pressButton(page, "Back");
  await expect(page.getByText(/^Next email \w+ 1, 6:00\sAM$/)).toBeVisible();
});

test("the builder keeps its values after running an unsaved report", async ({ openApp }) => {
  const tenant = await createTenant();
  await admitEmployee(tenant, tenant.employee);
  const page = await openApp(tenant.admin, { path: "/reports/report-builder" });
  await page.getByLabel("Name").fill("Crew 50% & more");

  await pressButton(page, "Run");
  await expect(page.getByText("Marisol Vega")).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByLabel("Name")).toHaveValue("Crew 50% & more");
});

test("a live report shows a granted visit without a reload", async ({ openApp }) => {
  const tenant = await createTenant();
  const report = await tenant.admin.api.post("/reports", { name: "Now", period: "realtime" });
  const page = await openApp(tenant.admin, {
    path: `/reports/report-result?reportId=${report.id}`,
  });
  await expect(page.getByText("Nobody is on site")).toBeVisible();

  await admitEmployee(tenant, tenant.employee);

  await expect(page.getByText("Marisol Vega")).toBeVisible();
});

test("the Live board is emailed with the people on site attached", async ({ openApp }) => {
  const tenant = await createTenant();
  await admitEmployee(tenant, tenant.employee);
  const page = await openApp(tenant.admin);

  await pressButton(page, "Export");
  await pressButton(page, /^Email/);
  await pressButton(page, "Send");

  const { attachments } = await takeMail(tenant.admin.email, /^On site now/);
  expect(parseCsv(attachments[0].content)).toMatchObject([{ Employee: "Marisol Vega" }]);
});

test("the Live board prints a name that contains HTML as text", async ({ openApp }) => {
  const tenant = await createTenant();
  const employee = await createEmployee(tenant.vendor, '<b>Ana</b> "Díaz"');
  await approveEmployee(tenant, employee);
  await admitEmployee(tenant, employee);
  const page = await openApp(tenant.admin);

  await pressButton(page, "Export");
  await pressButton(page.getByRole("dialog"), /^Print/);

  await expect(page.frameLocator("#print-frame").locator("td.employee")).toHaveText(
    employee.fullName,
  );
});
