import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { takeMail } from "../support/mailbox";
import { approveEmployee, createEmployee, createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

const HOURS_PATTERN = /^\d+\.\d\d$/;

async function grantVisit({ security, employee, location }) {
  const visit = await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  return security.api.post(`/visits/${visit.id}/decision`, { decision: "grant" });
}

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}

async function downloadCsv(page) {
  const downloadEvent = page.waitForEvent("download");
  await clickButton(page, "CSV");
  return parseCsv(await readFile(await (await downloadEvent).path()));
}

test("check 9: a saved monthly report lists the month's visits with hours and exports them as CSV", async ({
  openApp,
}) => {
  const tenant = await createTenant();
  const visit = await grantVisit(tenant);
  await tenant.employee.api.post(`/visits/${visit.id}/check-out`);
  const page = await openApp(tenant.admin, { path: "/reports" });

  await clickButton(page, /^Monthly hours/);
  await page.getByLabel("Send to").fill("billing@example.com");
  await clickButton(page, "Save report");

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
  await clickButton(page, "Back");
  await expect(page.getByText(/^Next email \w+ 1, 6:00\sAM$/)).toBeVisible();
});

test("the builder keeps its values after running an unsaved report", async ({ openApp }) => {
  const tenant = await createTenant();
  await grantVisit(tenant);
  const page = await openApp(tenant.admin, { path: "/reports/report-builder" });
  await page.getByLabel("Name").fill("Crew 50% & more");

  await clickButton(page, "Run");
  await expect(page.getByText("Marisol Vega")).toBeVisible();
  await clickButton(page, "Back");

  await expect(page.getByLabel("Name")).toHaveValue("Crew 50% & more");
});

test("a live report shows a granted visit without a reload", async ({ openApp }) => {
  const tenant = await createTenant();
  const report = await tenant.admin.api.post("/reports", { name: "Now", period: "realtime" });
  const page = await openApp(tenant.admin, {
    path: `/reports/report-result?reportId=${report.id}`,
  });
  await expect(page.getByText("Nobody is on site")).toBeVisible();

  await grantVisit(tenant);

  await expect(page.getByText("Marisol Vega")).toBeVisible();
});

test("the Live board is emailed with the people on site attached", async ({ openApp }) => {
  const tenant = await createTenant();
  await grantVisit(tenant);
  const page = await openApp(tenant.admin);

  await clickButton(page, "Print or email who is on site");
  await clickButton(page, /^Email/);
  await clickButton(page, "Send");

  const { attachments } = await takeMail(tenant.admin.email, /^On site now/);
  expect(parseCsv(attachments[0].content)).toMatchObject([{ Employee: "Marisol Vega" }]);
});

test("the Live board prints a name that contains HTML as text", async ({ openApp }) => {
  const tenant = await createTenant();
  const employee = await createEmployee(tenant.vendor, '<b>Ana</b> "Díaz"');
  await approveEmployee(tenant, employee);
  await grantVisit({ ...tenant, employee });
  const page = await openApp(tenant.admin);

  await clickButton(page, "Print or email who is on site");
  await clickButton(page.getByRole("dialog"), /^Print/);

  await expect(page.frameLocator("#print-frame").locator("td.employee")).toHaveText(
    employee.fullName,
  );
});
