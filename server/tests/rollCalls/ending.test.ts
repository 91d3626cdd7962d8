import { expect, it } from "vitest";
import { createRollCall, endRollCall, startRollCall } from "../support/fixtures/rollCalls.js";
import { clock } from "../support/testServer.js";

it("stores the duration and who was unaccounted for", async () => {
  const { admin, rollCall } = await createRollCall();
  clock.advanceTime(504_000);

  const response = await endRollCall(admin, rollCall);

  expect(response.body).toMatchObject({
    durationSeconds: 504,
    endedByName: "Dana Reyes",
    entries: [{ employeeName: "Marisol Vega", isSafe: false }],
  });
});

it("changes nothing when a roll call is ended again", async () => {
  const { admin, security, rollCall } = await createRollCall();
  const firstResponse = await endRollCall(admin, rollCall).expect(200);
  clock.advanceTime(60_000);

  expect((await endRollCall(security, rollCall)).body).toEqual(firstResponse.body);
});

it("stops listing the entry to the employee", async () => {
  const { admin, employee, rollCall } = await createRollCall();

  await endRollCall(admin, rollCall);

  expect((await employee.api.get("/roll-call-entries")).body.items).toEqual([]);
});

it("keeps the name of an employee who deletes their account", async () => {
  const { admin, employee, rollCall } = await createRollCall();
  await endRollCall(admin, rollCall);

  await employee.api.delete("/me").expect(204);

  const response = await admin.api.get(`/roll-calls/${rollCall.id}`);
  expect(response.body.entries).toMatchObject([{ employeeName: "Marisol Vega" }]);
});

it("lists the facility's own roll calls, newest first", async () => {
  await createRollCall();
  const { admin, rollCall } = await createRollCall();
  await endRollCall(admin, rollCall);
  clock.advanceTime(60_000);
  const activeRollCall = await startRollCall(admin);

  const response = await admin.api.get("/roll-calls");

  expect(response.body.items).toMatchObject([
    { id: activeRollCall.id, entryCount: 1 },
    { id: rollCall.id, entryCount: 1 },
  ]);
});
