import { expect, it } from "vitest";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createLobbyStaffMember, createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createAlarm, createVisit, fetchVisit, grantVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";
import { clock } from "../support/testServer.js";

async function createRequest(tenantValues?) {
  const tenant = await createTenant(tenantValues);
  return { ...tenant, visit: await createVisit(tenant.employee, tenant.location) };
}

function denyVisit(staffMember, visit, reasonInput = { denyReasonCode: "photo_mismatch" }) {
  return staffMember.api
    .post(`/visits/${visit.id}/decision`)
    .send({ decision: "deny", ...reasonInput });
}

it.each(["security", "admin"])("lets %s grant a request", async (role) => {
  const tenant = await createRequest();

  const response = await grantVisit(tenant[role], tenant.visit);

  expect(response.body).toMatchObject({
    state: "granted",
    decidedAt: clock.getCurrentTime().toISOString(),
    decidedByName: tenant[role].fullName,
  });
});

it.each([
  [{ denyReasonCode: "not_at_desk" }, { denyReasonCode: "not_at_desk", denyReason: null }],
  [{ reason: "No safety boots" }, { denyReasonCode: null, denyReason: "No safety boots" }],
])("shows the employee a denial made with %j", async (reasonInput, expectedReason) => {
  const { employee, security, visit } = await createRequest();

  await denyVisit(security, visit, reasonInput);

  expect(await fetchVisit(employee, visit)).toMatchObject({ state: "denied", ...expectedReason });
});

it("requires a reason to deny", async () => {
  const { security, visit } = await createRequest();

  const response = await denyVisit(security, visit, {});

  expectInvalidField(response, "reason");
});

it("makes the visit an alarm when the check fails at the grant", async () => {
  const { security, visit } = await createRequest({ facilityVendor: { status: "suspended" } });

  const response = await grantVisit(security, visit);

  expect(response.body).toMatchObject({
    state: "alarm",
    failures: [{ code: "vendor_suspended" }],
    decidedAt: null,
  });
});

it("gives a pass to a request that was made just before its window ended", async () => {
  const { employee, security, visit } = await createRequest({
    accessWindow: { startTime: "07:00", endTime: "10:01" },
  });
  clock.advanceTime(5 * MINUTE_MS);

  await grantVisit(security, visit);

  expect(await fetchVisit(employee, visit)).toMatchObject({ state: "granted", noPassReason: null });
});

it("never grants an alarm, even when the check would now pass", async () => {
  const { employee, location, security } = await createTenant();

  const response = await grantVisit(security, await createAlarm(employee, location));

  expect(response).toMatchObject({ status: 409, body: { code: "alarm_not_grantable" } });
});

it("keeps the failures of a denied alarm", async () => {
  const { employee, location, security } = await createTenant();
  const alarm = await createAlarm(employee, location);

  const response = await denyVisit(security, alarm);

  expect(response.body).toMatchObject({ state: "denied", failures: alarm.failures });
});

it.each([
  ["visit.grant", grantVisit],
  ["visit.deny", denyVisit],
])("accepts an identical retry and audits %s once", async (action, sendDecision) => {
  const { security, visit } = await createRequest();
  const firstResponse = await sendDecision(security, visit);
  clock.advanceTime(MINUTE_MS);

  const response = await sendDecision(security, visit);

  expect(response).toMatchObject({ status: 200, body: firstResponse.body });
  expect(await listAuditEvents()).toMatchObject([{ action }]);
});

it("returns 409 naming who decided to a different decision", async () => {
  const { admin, security, visit } = await createRequest();
  await denyVisit(security, visit);

  const response = await grantVisit(admin, visit);

  expect(response).toMatchObject({
    status: 409,
    body: { code: "visit_already_denied", details: { decidedByName: "Omar Haddad" } },
  });
});

it("accepts one of a concurrent grant and denial", async () => {
  const { admin, security, visit } = await createRequest();

  const responses = await Promise.all([grantVisit(security, visit), denyVisit(admin, visit)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await listAuditEvents()).toHaveLength(1);
});

it("returns 409 for a cancelled request", async () => {
  const { employee, security, visit } = await createRequest();
  await employee.api.post(`/visits/${visit.id}/cancel`);

  const response = await grantVisit(security, visit);

  expect(response).toMatchObject({ status: 409, body: { code: "visit_cancelled" } });
});

it("returns 403 to an officer who decides their own visit", async () => {
  const { employee, facility, visit } = await createRequest();
  const officer = await createStaffMember(facility, { role: "security", user: employee });

  const response = await grantVisit(officer, visit);

  expect(response).toMatchObject({ status: 403, body: { code: "own_visit" } });
});

it("returns 404 to an officer limited to another location", async () => {
  const { facility, visit } = await createRequest();
  const officer = await createLobbyStaffMember(facility, "security");

  expect((await grantVisit(officer, visit)).status).toBe(404);
});
