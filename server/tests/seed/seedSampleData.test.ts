import { expect, it } from "vitest";
import { seedSampleData } from "../../dev/seed/seedSampleData.js";
import { TEST_LOGINS } from "../../dev/seed/testLogins.js";
import { locations } from "../../src/db/schema/locations.js";
import { createApiClient } from "../support/apiClient.js";
import { triggerExpiryJob } from "../support/fixtures/approvals.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";
import { database, fileGateway, mailGateway, runPendingJobs } from "../support/testServer.js";

async function signInTestEmployee() {
  const { email } = TEST_LOGINS.employee;
  await createApiClient().post("/auth/request-code").send({ email });
  await runPendingJobs();
  const [code] = mailGateway.messages.flatMap(({ subject }) => subject.match(/\d{6}/) ?? []);
  const { body } = await createApiClient().post("/auth/verify").send({ email, code });
  return { api: createApiClient({ token: body.token }) };
}

it.each([
  ["at midnight on a Saturday", "2027-01-09T05:00:00Z", "2027-01-09T05:00:00Z"],
  ["on the Sunday when the clocks change", "2027-03-14T07:00:00Z", "2027-03-15T03:59:59Z"],
  ["six months after seeding", "2027-01-11T15:00:00Z", "2027-07-12T15:00:00Z"],
])("lets the test employee check in %s", async (_description, seedTime, scanTime) => {
  await seedSampleData(database, fileGateway, new Date(seedTime));
  await triggerExpiryJob(scanTime);
  const [location] = await listRows(locations);

  const response = await scanLocation(await signInTestEmployee(), location);

  expect(response.body).toMatchObject({ state: "requested", failures: [] });
});
