import { expect, it } from "vitest";
import { createAuditEvents, fetchAuditEvents } from "../support/fixtures/audit.js";
import { createStaffMember } from "../support/fixtures/facilities.js";
import { createReport } from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVisit, grantVisit, scanLocation } from "../support/fixtures/visits.js";

it("says who rejected a document and why", async () => {
  const { admin, photoId } = await createTenant({ photoIdReview: { status: "submitted" } });

  await admin.api
    .patch(`/documents/${photoId.id}/review`)
    .send({ status: "rejected", reason: "Blurred" });

  expect(await fetchAuditEvents(admin)).toMatchObject([
    { sentence: "Dana Reyes rejected Photo ID for Marisol Vega", note: "Reason: Blurred" },
  ]);
});

it("says who denied entry, with the preset reason", async () => {
  const { admin, security, employee, location } = await createTenant();
  const visit = await createVisit(employee, location);

  await security.api
    .post(`/visits/${visit.id}/decision`)
    .send({ decision: "deny", denyReasonCode: "photo_mismatch" });

  expect(await fetchAuditEvents(admin)).toMatchObject([
    {
      sentence: "Omar Haddad denied entry to Marisol Vega",
      note: "Reason: Photo doesn’t match",
      locationName: "Loading dock",
    },
  ]);
});

it("names a changed setting", async () => {
  const { admin, facility } = await createTenant();

  await admin.api.patch(`/facilities/${facility.id}`).send({ timezone: "America/Chicago" });

  expect(await fetchAuditEvents(admin)).toMatchObject([
    { actorName: "Dana Reyes", category: "settings", note: "Changed: time zone" },
  ]);
});

it("says that a report's recipients changed", async () => {
  const { admin } = await createTenant();
  const report = await createReport(admin);

  await admin.api.patch(`/reports/${report.id}`).send({ recipients: ["billing@example.com"] });

  expect((await fetchAuditEvents(admin))[0].note).toBe("Changed: recipients");
});

it("says who opened a personal document", async () => {
  const { admin, photoId } = await createTenant();

  await admin.api.get(`/documents/${photoId.id}/file`).expect(200);

  expect(await fetchAuditEvents(admin)).toMatchObject([
    { sentence: "Dana Reyes opened Marisol Vega’s Photo ID" },
  ]);
});

it("writes the sentence in the reader's locale", async () => {
  const { facility } = await createTenant();
  const admin = await createStaffMember(facility, { role: "admin", locale: "es" });
  await createAuditEvents(facility, [{ action: "visit.grant" }]);

  expect(await fetchAuditEvents(admin)).toMatchObject([
    { sentence: "Omar Haddad permitió la entrada a Marisol Vega" },
  ]);
});

it("lists only a visit's own events as its timeline, newest first", async () => {
  const { facility, security, employee, location } = await createTenant();
  await createAuditEvents(facility, [{ subjectName: "Tom Becker" }]);
  const { body: visit } = await scanLocation(employee, location);
  await grantVisit(security, visit);
  await employee.api.post(`/visits/${visit.id}/check-out`);

  const response = await security.api.get(`/visits/${visit.id}/audit-events`);

  expect(response.body.items.map(({ sentence }) => sentence)).toEqual([
    "Marisol Vega checked out",
    "Omar Haddad granted entry to Marisol Vega",
    "Marisol Vega scanned the QR code and asked to enter",
  ]);
});
