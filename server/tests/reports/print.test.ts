import { expect, it } from "vitest";
import { createManyVisits } from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";

function printPreview(admin, query = {}) {
  return admin.api.get("/report-preview/print").query({ period: "weekly", ...query });
}

it("prints the title, period, time zone and totals", async () => {
  const tenant = await createTenant();
  await createManyVisits(tenant, 3);

  const { text } = await printPreview(tenant.admin, { name: "Cleaning invoice" });

  expect(text).toContain("<h1>Cleaning invoice</h1>");
  expect(text).toMatch(/Jan 11\s–\s17, 2027/);
  expect(text).toContain("Time zone: America/New_York");
  expect(text).toContain("<strong>3.00</strong> Hours");
});

it("prints all of 251 rows", async () => {
  const tenant = await createTenant();
  await createManyVisits(tenant, 251);

  const { text } = await printPreview(tenant.admin);

  expect(text.match(/Marisol Vega/g)).toHaveLength(251);
});

it("repeats the column headers after every 15 rows", async () => {
  const tenant = await createTenant();
  await createManyVisits(tenant, 31);

  const { text } = await printPreview(tenant.admin);

  expect(text.match(/>Employee<\/th>/g)).toHaveLength(3);
});

it("prints HTML in names as text", async () => {
  const name = "<b>Bold</b>";
  const tenant = await createTenant({
    facility: { name },
    vendor: { name },
    employee: { fullName: name },
  });
  await createManyVisits(tenant, 1);

  const { text } = await printPreview(tenant.admin, { name, vendorIds: [tenant.vendor.id] });

  expect(text).toContain("&#60;b&#62;Bold");
  expect(text).not.toContain("<b>");
});

it("refuses 5,001 rows and names the limit", async () => {
  const tenant = await createTenant();
  await createManyVisits(tenant, 5001);

  const response = await printPreview(tenant.admin);

  expect(response).toMatchObject({
    status: 409,
    body: { code: "report_too_long_to_print", details: { maxRowCount: 5000 } },
  });
});
