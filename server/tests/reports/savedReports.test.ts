import { expect, it } from "vitest";
import { createFacility } from "../support/fixtures/facilities.js";
import { createReport } from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { listAuditEvents } from "../support/rows.js";

const TOO_MANY_RECIPIENTS = Array.from(
  { length: 21 },
  (_value, index) => `user${index}@example.com`,
);

it("lists a saved report with the names in its filters", async () => {
  const { admin, vendor, location } = await createTenant();
  await createReport(admin, { filters: { vendorIds: [vendor.id], locationIds: [location.id] } });

  const response = await admin.api.get("/reports");

  expect(response.body.items).toMatchObject([
    { filterSummary: { vendorNames: ["Brightline Cleaning"], locationNames: ["Loading dock"] } },
  ]);
});

it("stores a recipient once, whatever the letter case", async () => {
  const { admin } = await createFacility();

  const report = await createReport(admin, {
    recipients: ["Billing@Example.com", "billing@example.com"],
  });

  expect(report.recipients).toEqual(["billing@example.com"]);
});

it("keeps the fields that an update omits", async () => {
  const { admin } = await createFacility();
  const report = await createReport(admin, {
    columns: ["hours", "employee"],
    filters: { outcomes: ["denied"] },
    recipients: ["billing@example.com"],
  });

  const response = await admin.api.patch(`/reports/${report.id}`).send({ name: "Denials" });

  expect(response.body).toEqual({ ...report, name: "Denials" });
});

it("deletes a report", async () => {
  const { admin } = await createFacility();
  const report = await createReport(admin);

  await admin.api.delete(`/reports/${report.id}`).expect(204);

  expect((await admin.api.get("/reports")).body.items).toEqual([]);
});

it("audits creating, updating, emailing and deleting a report", async () => {
  const { admin } = await createFacility();
  const report = await createReport(admin);
  await admin.api.patch(`/reports/${report.id}`).send({ period: "monthly" });
  await admin.api.post(`/reports/${report.id}/email`).send({ recipients: [admin.email] });
  await admin.api.delete(`/reports/${report.id}`);

  const actions = (await listAuditEvents()).map(({ action }) => action);

  expect(actions).toEqual(["report.create", "report.update", "report.email", "report.delete"]);
});

it("accepts a custom range of 366 days", async () => {
  const { admin } = await createFacility();

  const report = await createReport(admin, {
    period: "custom",
    fromDate: "2027-01-01",
    toDate: "2028-01-01",
  });

  expect(report.toDate).toBe("2028-01-01");
});

it.each([
  { field: "fromDate", problem: "required", values: { period: "custom" } },
  {
    field: "toDate",
    problem: "earlier",
    values: { period: "custom", fromDate: "2027-01-02", toDate: "2027-01-01" },
  },
  {
    field: "toDate",
    problem: "366",
    values: { period: "custom", fromDate: "2027-01-01", toDate: "2028-01-02" },
  },
  { field: "recipients", problem: "20", values: { recipients: TOO_MANY_RECIPIENTS } },
  { field: "recipients.0", problem: "email", values: { recipients: ["billing"] } },
  { field: "columns", problem: "1", values: { columns: [] } },
  { field: "columns.0", problem: "employee", values: { columns: ["salary"] } },
])("returns 400 with $problem in the message for $field", async ({ field, problem, values }) => {
  const { admin } = await createFacility();

  const response = await admin.api
    .post("/reports")
    .send({ name: "Hours", period: "weekly", ...values });

  expect(response.status).toBe(400);
  expect(response.body.fields[field]).toContain(problem);
});
