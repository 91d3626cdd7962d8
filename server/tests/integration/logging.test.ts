import { beforeEach, expect, it, onTestFinished } from "vitest";
import { createGrantedVisit, scanLocation } from "../support/fixtures/visits.js";
import { database } from "../support/testServer.js";
import { createConnectedTenant, requestSignInCode } from "./support/fixtures.js";
import { registerDevice } from "./support/pushRelay.js";
import { openSocket, startServerProcess } from "./support/serverProcess.js";

let server;

beforeEach(async () => {
  server = await startServerProcess();
});

/** Stops the process, so that its log is complete. */
async function readLog() {
  return (await server.stop("SIGTERM")).output;
}

async function listRequestEntries(response) {
  const entries = (await readLog()).split("\n").map((line) => JSON.parse(line));
  return entries.filter(({ req }) => req?.id === response.headers["x-request-id"]);
}

async function addCheckConstraint(tableName, condition) {
  await database.execute(`alter table ${tableName} add constraint rejection check (${condition})`);
  onTestFinished(() => database.execute(`alter table ${tableName} drop constraint rejection`));
}

it("gives each request its own X-Request-Id", async () => {
  const responses = await Promise.all([server.api.get("/health"), server.api.get("/health")]);

  expect(new Set(responses.map(({ headers }) => headers["x-request-id"])).size).toBe(2);
});

it("logs a request as JSON under its X-Request-Id", async () => {
  const response = await server.api.get("/me");

  expect(await listRequestEntries(response)).toMatchObject([
    { req: { method: "GET", path: "/me" }, res: { statusCode: 401 } },
  ]);
});

it("logs neither a sign-in code nor the token that it yields", async () => {
  const code = await requestSignInCode([server], "dana@example.com");

  const { body } = await server.api
    .post("/auth/verify")
    .send({ email: "dana@example.com", code })
    .expect(200);

  const log = await readLog();
  expect(log).toContain("/auth/verify");
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(log).not.toContain(body.token);
});

it("logs no bearer, QR or device token", async () => {
  const { employee, location } = await createConnectedTenant(server);

  await openSocket(server, employee);
  await registerDevice(employee, "device-token");
  await scanLocation(employee, location).expect(200);

  const log = await readLog();
  for (const token of [employee.token, location.qrToken, "device-token"]) {
    expect(log).not.toContain(token);
  }
});

it("logs no coordinate", async () => {
  const { employee, location } = await createConnectedTenant(server);
  const visit = await createGrantedVisit(employee, location);
  const position = { lat: 40.00123, lng: -74.00456 };

  await scanLocation(employee, location, position).expect(200);
  await employee.api.post(`/visits/${visit.id}/position`).send(position).expect(200);

  expect(await readLog()).not.toMatch(/40\.00123|74\.00456/);
});

it("logs no query string", async () => {
  const { admin } = await createConnectedTenant(server);

  await admin.api.get("/employees").query({ search: "Marisol" }).expect(200);

  expect(await readLog()).not.toContain("Marisol");
});

it.each([
  ["a constraint violation", "false", "rejection"],
  ["a data exception", "name::integer > 0", "22P02"],
])("logs %s without the statement's parameters", async (_errorKind, condition, expectedText) => {
  const { vendorAdmin } = await createConnectedTenant(server);
  await addCheckConstraint("groups", condition);

  const response = await vendorAdmin.api.post("/groups").send({ name: "Night crew" }).expect(500);

  expect((await listRequestEntries(response))[0].error.message).toContain(expectedText);
  expect(await readLog()).not.toContain("Night crew");
});

it("logs a failed job without the statement's parameters", async () => {
  await addCheckConstraint("sign_in_codes", "false");

  await server.api.post("/auth/request-code").send({ email: "dana@example.com" });

  await expect.poll(() => server.outputLines.join()).toContain("Failed task");
  expect(await readLog()).not.toContain("dana@example.com");
});
