import { afterAll, beforeAll, expect, it } from "vitest";
import { bookings } from "../../src/db/schema/schedule.js";
import { visits } from "../../src/db/schema/visits.js";
import { postBooking } from "../support/fixtures/bookings.js";
import { createResource } from "../support/fixtures/facilities.js";
import { createVisit, scanLocation } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { createConnectedTenant, requestSignInCode } from "./support/fixtures.js";
import { connectMember, spawnServerProcess } from "./support/serverProcess.js";

const EMAIL = "dana@example.com";
let servers;

beforeAll(async () => {
  servers = await Promise.all([spawnServerProcess(), spawnServerProcess()]);
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** Sends the requests at once, alternating between the two processes. */
function sendConcurrently(sendRequest, requestCount = 50) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(servers[index % 2], index)),
  );
}

function countByStatus(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function verifyCode(server, code) {
  return server.api.post("/auth/verify").send({ email: EMAIL, code });
}

function sendWrongCodes(correctCode, requestCount) {
  const wrongCode = correctCode === "000000" ? "000001" : "000000";
  return sendConcurrently((server) => verifyCode(server, wrongCode), requestCount);
}

it("returns one visit to 50 scans", async () => {
  const { employee, location } = await createConnectedTenant(servers[0]);

  const responses = await sendConcurrently((server) =>
    scanLocation(connectMember(server, employee), location),
  );

  const visitRows = await listRows(visits);
  expect(visitRows).toHaveLength(1);
  expect(responses.map(({ body }) => body.id)).toEqual(Array(50).fill(visitRows[0].id));
});

it("accepts one of 50 different decisions", async () => {
  const { employee, location, security } = await createConnectedTenant(servers[0]);
  const visit = await createVisit(employee, location);

  const responses = await sendConcurrently((server, index) =>
    connectMember(server, security)
      .api.post(`/visits/${visit.id}/decision`)
      .send(index === 0 ? { decision: "grant" } : { decision: "deny", reason: `Reason ${index}` }),
  );

  expect(countByStatus(responses)).toEqual({ 200: 1, 409: 49 });
  expect(await listAuditEvents()).toHaveLength(1);
});

it("accepts one of 50 bookings of the same hour", async () => {
  const { admin, location } = await createConnectedTenant(servers[0]);
  const elevator = await createResource(location, { kind: "elevator" });

  const responses = await sendConcurrently((server) =>
    postBooking({ admin: connectMember(server, admin), elevator }, { date: "2999-01-11" }),
  );

  expect(countByStatus(responses)).toEqual({ 201: 1, 409: 49 });
  expect(await listRows(bookings)).toHaveLength(1);
});

it("signs in once for 50 uses of the correct code", async () => {
  const code = await requestSignInCode(servers, EMAIL);

  const responses = await sendConcurrently((server) => verifyCode(server, code));

  expect(countByStatus(responses)[200]).toBe(1);
});

it("applies the daily limit of 30 to 50 wrong codes", async () => {
  const code = await requestSignInCode(servers, EMAIL);

  const responses = await sendWrongCodes(code, 50);

  expect(countByStatus(responses)).toEqual({ 400: 30, 429: 20 });
});

it("invalidates the code after 5 concurrent wrong codes across both processes", async () => {
  const code = await requestSignInCode(servers, EMAIL);

  await sendWrongCodes(code, 5);

  expect((await verifyCode(servers[0], code)).body.code).toBe("invalid_code");
});
