import { once } from "node:events";
import { simpleParser } from "mailparser";
import Papa from "papaparse";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, vi } from "vitest";
import { SmtpMailGateway } from "../../src/gateways/mail/SmtpMailGateway.js";
import { enqueueDueReports } from "../../src/modules/reports/enqueueDueReports.js";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/durations.js";
import { createGrantedVisit } from "../support/fixtures/visits.js";
import {
  clock,
  database,
  dependencies,
  mailGateway,
  runPendingJobs,
} from "../support/testServer.js";

export async function createReport(admin, values = {}) {
  const response = await admin.api
    .post("/reports")
    .send({ name: "Weekly hours", period: "weekly", ...values })
    .expect(201);
  return response.body;
}

export async function fetchReport(admin, report) {
  return (await admin.api.get(`/reports/${report.id}`).expect(200)).body;
}

/** Runs an unsaved report, by default for the current week. */
export async function runPreview(admin, query = {}) {
  const response = await admin.api
    .get("/report-preview/run")
    .query({ period: "weekly", ...query })
    .expect(200);
  return response.body;
}

export function listCells(result) {
  return result.items.map(({ cells }) => cells);
}

export function createCompletedVisit({ employee, location }, grantTime, durationMinutes = 60) {
  const decidedAt = new Date(grantTime);
  return createGrantedVisit(employee, location, {
    state: "checked_out",
    decidedAt,
    checkOutAt: addMilliseconds(decidedAt, durationMinutes * MINUTE_MS),
  });
}

/** Inserts `visitCount` one-hour visits, all granted at the current time. */
export function createManyVisits({ employee, location }, visitCount) {
  return database.$client.query(
    `insert into visits (facility_id, location_id, vendor_id, employee_id, state, requested_at, decided_at, check_out_at)
     select $1, $2, $3, $4, 'checked_out', $5, $5, $5::timestamptz + interval '1 hour' from generate_series(1, $6)`,
    [
      location.facilityId,
      location.id,
      employee.vendorId,
      employee.id,
      clock.getCurrentTime(),
      visitCount,
    ],
  );
}

export function parseCsv(content) {
  return Papa.parse(content.toString(), { header: true, delimiter: ",", skipEmptyLines: true })
    .data;
}

/**
 * Routes the server's mail through SmtpMailGateway to a local SMTP server until the test ends.
 * The SMTP server refuses connections while `isDown`, and the addresses in `rejectedAddresses`.
 */
export async function startSmtpServer() {
  const smtp = { messages: [], isDown: false, rejectedAddresses: [] };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(smtp.isDown ? new Error("Service unavailable") : null),
    onRcptTo: ({ address }, _session, callback) =>
      callback(smtp.rejectedAddresses.includes(address) ? new Error("Mailbox unavailable") : null),
    onData: async (stream, _session, callback) => {
      smtp.messages.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const gateway = new SmtpMailGateway(
    `smtp://127.0.0.1:${listener.address().port}`,
    "reports@example.com",
  );
  vi.spyOn(mailGateway, "sendMail").mockImplementation((message) => gateway.sendMail(message));
  return smtp;
}

export async function runScheduler(currentTime) {
  clock.setTime(currentTime);
  await enqueueDueReports(dependencies);
  await runPendingJobs();
}

async function countLockedJobs() {
  const { rowCount } = await database.$client.query(
    "select from graphile_worker.jobs where locked_at is not null",
  );
  return rowCount;
}

/** Runs the failed jobs without waiting for their backoff. */
export async function retryFailedJobs() {
  // The worker does not await the unlocking of a failed job, and reschedule_jobs skips locked ones.
  await expect.poll(countLockedJobs, { timeout: 10_000 }).toBe(0);
  await database.$client.query(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
  );
  await runPendingJobs();
}
