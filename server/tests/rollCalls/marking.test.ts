import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createRollCall, endRollCall, markEntry } from "../support/fixtures/rollCalls.js";
import { listAuditEvents } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { clock } from "../support/testServer.js";

it.each([
  ["security", "Omar Haddad"],
  ["employee", "Marisol Vega"],
])("stores a mark by %s with the name %s", async (role, markedByName) => {
  const fixture = await createRollCall();

  const response = await markEntry(fixture[role], fixture.entry);

  expect(response.body).toMatchObject({ isSafe: true, markedByName });
});

it.each(["admin", "employee"])("emits a mark to the %s's socket", async (role) => {
  const fixture = await createRollCall();
  const socket = await connectSocket(fixture[role]);

  await markEntry(fixture.security, fixture.entry);

  expect(await socket.listChanges()).toContainEqual({
    entityType: "roll_call",
    entityId: fixture.rollCall.id,
  });
});

it("returns 404 when an employee marks a colleague", async () => {
  const { vendor, entry } = await createRollCall();

  expect((await markEntry(await createEmployee(vendor), entry)).status).toBe(404);
});

it("returns 400 when an employee sends isSafe false", async () => {
  const { employee, entry } = await createRollCall();

  expect((await markEntry(employee, entry, { isSafe: false })).status).toBe(400);
});

it("lets staff undo a mark", async () => {
  const { admin, security, entry } = await createRollCall();
  await markEntry(security, entry);

  expect((await markEntry(admin, entry, { isSafe: false })).body.isSafe).toBe(false);
});

it("records one audit event for a mark that arrives twice", async () => {
  const { security, entry } = await createRollCall();

  await markEntry(security, entry);
  await markEntry(security, entry);

  expect((await listAuditEvents()).map(({ action }) => action)).toEqual([
    "roll_call.start",
    "roll_call.mark_safe",
  ]);
});

it("ignores a mark that is older than the stored one", async () => {
  const { admin, security, entry } = await createRollCall();
  clock.setTime("2027-01-11T15:10:00Z");
  await markEntry(admin, entry, { isSafe: false, markedAt: "2027-01-11T15:05:00Z" });

  const response = await markEntry(security, entry, { markedAt: "2027-01-11T15:02:00Z" });

  expect(response).toMatchObject({ status: 200, body: { isSafe: false } });
});

it.each([
  ["2030-01-01T00:00:00Z", "2027-01-11T15:10:00.000Z"],
  ["2020-01-01T00:00:00Z", "2027-01-11T15:00:00.000Z"],
])("clamps markedAt %s to %s", async (markedAt, expectedMarkedAt) => {
  const { security, entry } = await createRollCall();
  clock.setTime("2027-01-11T15:10:00Z");

  expect((await markEntry(security, entry, { markedAt })).body.markedAt).toBe(expectedMarkedAt);
});

it("adds a mark made before the end to the ended record", async () => {
  const { security, rollCall, entry } = await createRollCall();
  clock.setTime("2027-01-11T15:10:00Z");
  await endRollCall(security, rollCall);

  await markEntry(security, entry, { markedAt: "2027-01-11T15:05:00Z" });

  expect((await security.api.get(`/roll-calls/${rollCall.id}`)).body.safeCount).toBe(1);
});

it("returns 409 for a mark made after the end", async () => {
  const { security, rollCall, entry } = await createRollCall();
  await endRollCall(security, rollCall);
  clock.setTime("2027-01-11T15:10:00Z");

  const response = await markEntry(security, entry);

  expect(response).toMatchObject({ status: 409, body: { code: "roll_call_ended" } });
});
