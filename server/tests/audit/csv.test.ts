import { expect, it } from "vitest";
import { createAuditEvents } from "../support/fixtures/audit.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { parseCsv } from "../support/parseCsv.js";

async function downloadRecords(admin, query = {}) {
  const response = await admin.api
    .get("/audit-events/csv")
    .query(query)
    .responseType("blob")
    .expect(200);
  return parseCsv(response.body);
}

it("exports an event with its sentence, in facility time", async () => {
  const { admin, facility, location } = await createFacility();
  await createAuditEvents(facility, [
    {
      action: "visit.deny",
      locationId: location.id,
      details: { reason: "No badge" },
      createdAt: new Date("2027-01-11T02:30:15Z"),
    },
  ]);

  expect(await downloadRecords(admin)).toEqual([
    {
      Date: "2027-01-10",
      Time: "21:30:15",
      Category: "Visits",
      Person: "Omar Haddad",
      Event: "Omar Haddad denied entry to Marisol Vega",
      Details: "Reason: No badge",
      Location: "Loading dock",
    },
  ]);
});

it("exports each of 1,201 events once", async () => {
  const { admin, facility } = await createFacility();
  const names = Array.from({ length: 1201 }, (_value, index) => `Officer ${index}`);
  await createAuditEvents(
    facility,
    names.map((actorName) => ({ actorName })),
  );

  const records = await downloadRecords(admin);

  expect(records.map(({ Person }) => Person)).toEqual(names.toReversed());
});

it("exports only the facility's events that match the filter", async () => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [{ action: "visit.grant" }, { action: "vendor.approve" }]);
  await createAuditEvents((await createFacility()).facility, [{ action: "vendor.approve" }]);

  expect(await downloadRecords(admin, { category: "approvals" })).toMatchObject([
    { Category: "Approvals" },
  ]);
});

it("exports a name that starts like a formula as text", async () => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [{ actorName: "=1+1" }]);

  expect(await downloadRecords(admin)).toMatchObject([
    { Person: "'=1+1", Event: "'=1+1 granted entry to Marisol Vega" },
  ]);
});
