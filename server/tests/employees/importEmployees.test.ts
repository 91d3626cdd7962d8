import { expect, it } from "vitest";
import { employees } from "../../src/db/schema/employees.js";
import { invitations } from "../../src/db/schema/invitations.js";
import { importFile } from "../support/fixtures/employeeImport.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createGroup, createVendor } from "../support/fixtures/vendors.js";
import { listAuditEvents, listRows } from "../support/rows.js";

const CREW_CSV = "Name,Email,Group\nNoah Kim,noah@example.com,Day crew\nIvy Chen,,Night crew\n";

it("saves nothing in a dry run", async () => {
  const { vendorAdmin } = await createVendor();

  await importFile(vendorAdmin, CREW_CSV, { dryRun: true });

  expect(await listRows(employees)).toEqual([]);
});

it("saves nothing when one row is invalid", async () => {
  const { vendorAdmin } = await createVendor();

  const response = await importFile(vendorAdmin, `${CREW_CSV}Ben Carter,ben,`);

  expect(response).toMatchObject({
    status: 400,
    body: { fields: { "file.rows.4": "email_invalid" } },
  });
  expect(await listRows(employees)).toEqual([]);
});

it("invites the rows that have an email address", async () => {
  const { vendorAdmin } = await createVendor();

  await importFile(vendorAdmin, CREW_CSV);

  expect(await listRows(invitations)).toMatchObject([{ email: "noah@example.com" }]);
});

it("creates only the groups that the vendor lacks, ignoring case", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createGroup(vendor, { name: "Day Crew" });
  await importFile(vendorAdmin, `${CREW_CSV}Ben Carter,,NIGHT CREW`);

  const response = await vendorAdmin.api.get("/groups");

  expect(response.body.items).toMatchObject([
    { name: "Day Crew", employeeCount: 1 },
    { name: "Night crew", employeeCount: 2 },
  ]);
});

it("reports a row that names a disabled group", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createGroup(vendor, { name: "Day crew", active: false });

  const response = await importFile(vendorAdmin, CREW_CSV, { dryRun: true });

  expect(response.body.rows[0].errors).toEqual(["group_disabled"]);
});

it("adds nobody when the same file is imported again", async () => {
  const { vendorAdmin } = await createVendor();
  await importFile(vendorAdmin, CREW_CSV);

  const response = await importFile(vendorAdmin, CREW_CSV);

  expect(response.body).toMatchObject({ newCount: 0, existingCount: 2 });
});

it("adds each person once when a file is imported concurrently", async () => {
  const { vendorAdmin } = await createVendor();

  await Promise.all([1, 2, 3].map(() => importFile(vendorAdmin, "Name\nIvy Chen")));

  expect(await listRows(employees)).toHaveLength(1);
});

it("adds a person who shares an employee's name but has another email address", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createEmployee(vendor, { fullName: "Noah Kim", email: "first@example.com" });

  const response = await importFile(vendorAdmin, "Name,Email\nNoah Kim,second@example.com");

  expect(response.body.newCount).toBe(1);
});

it("matches an employee without an email address to one row only", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createEmployee(vendor, { fullName: "Noah Kim", email: null });

  const response = await importFile(
    vendorAdmin,
    "Name,Email\nNoah Kim,first@example.com\nNoah Kim,second@example.com",
  );

  expect(response.body.rows).toMatchObject([{ status: "existing" }, { status: "new" }]);
});

it("matches a name whose apostrophe a word processor replaced", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createEmployee(vendor, { fullName: "Mary O'Brien" });

  const response = await importFile(vendorAdmin, "Name\nMary O’Brien");

  expect(response.body.existingCount).toBe(1);
});

it("writes one audit event", async () => {
  const { vendorAdmin } = await createVendor();

  await importFile(vendorAdmin, CREW_CSV);

  expect(await listAuditEvents()).toMatchObject([
    { action: "employee.import", details: { recordCount: 2 } },
  ]);
});

it("imports 5,000 rows", async () => {
  const { vendorAdmin } = await createVendor();
  const lines = Array.from(
    { length: 5000 },
    (_value, index) => `Person ${index},person${index}@example.com,Crew ${index % 50}`,
  );

  await importFile(vendorAdmin, ["Name,Email,Group", ...lines].join("\n"));

  expect(await listRows(employees)).toHaveLength(5000);
});

it.each(["en", "es"])("reads a filled-in %s template", async (locale) => {
  const { vendorAdmin } = await createVendor();
  await vendorAdmin.api.patch("/me").send({ locale });
  const template = await vendorAdmin.api.get("/employees/import/template");

  const response = await importFile(
    vendorAdmin,
    `${template.text}Noah Kim,noah@example.com,Day crew`,
  );

  expect(response.body.rows).toMatchObject([
    { fullName: "Noah Kim", email: "noah@example.com", groupName: "Day crew" },
  ]);
});
