import { describe, expect, it } from "vitest";
import {
  createCompletedVisit,
  createManyVisits,
  createReport,
  fetchReport,
  runScheduler,
} from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { parseCsv } from "../support/parseCsv.js";
import { retryFailedJobs } from "../support/retryFailedJobs.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { runPendingJobs } from "../support/testServer.js";

const RECIPIENT = "billing@example.com";
const DUE_TIME = "2027-01-18T11:00:00.000Z";

async function emailPreview(admin, query = {}) {
  await admin.api
    .post("/report-preview/email")
    .query({ period: "weekly", ...query })
    .send({ recipients: [RECIPIENT] })
    .expect(204);
  await runPendingJobs();
}

describe("Email now", () => {
  it("sends the summary and the CSV of the requested period by SMTP", async () => {
    const smtp = await startSmtpServer();
    const tenant = await createTenant();
    await createCompletedVisit(tenant, "2027-01-05T14:00Z", 90);
    const report = await createReport(tenant.admin, { columns: ["employee", "hours"] });

    await tenant.admin.api
      .post(`/reports/${report.id}/email?periodOffset=-1`)
      .send({ recipients: [RECIPIENT] });
    await runPendingJobs();

    const [{ to, text, attachments }] = smtp.messages;
    expect(to.text).toBe(RECIPIENT);
    expect(text).toContain("Hours: 1.50\nVisits: 1");
    expect(attachments).toMatchObject([{ filename: "Weekly-hours-2027-01-04.csv" }]);
    expect(parseCsv(attachments[0].content)).toEqual([{ Employee: "Marisol Vega", Hours: "1.50" }]);
  });

  it("attaches the same bytes as the download", async () => {
    const smtp = await startSmtpServer();
    const tenant = await createTenant({
      vendor: { name: 'Müller, "A" & Co' },
      employee: { fullName: "=1+1\n2" },
    });
    await createManyVisits(tenant, 251);

    await emailPreview(tenant.admin);

    const download = await tenant.admin.api
      .get("/report-preview/csv?period=weekly")
      .responseType("blob");
    expect(smtp.messages[0].attachments[0].content.toString()).toBe(download.body.toString());
  });

  it("keeps HTML and a line break in the report's name as text", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();

    await emailPreview(admin, { name: "<b>Night</b>\nshift" });

    expect(smtp.messages[0].subject).toContain("<b>Night</b> shift");
    expect(smtp.messages[0].html).not.toContain("<b>");
  });

  it("writes in the language of a recipient who has an account", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();
    await createUser({ email: RECIPIENT, locale: "es" });

    await emailPreview(admin);

    expect(smtp.messages[0].text).toContain("Visitas: 0");
  });
});

describe("delivery failures", () => {
  it("shows the failure on the report while SMTP is down", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();
    const report = await createReport(admin, { recipients: [RECIPIENT] });
    smtp.isDown = true;

    await runScheduler(DUE_TIME);

    expect(await fetchReport(admin, report)).toMatchObject({
      lastDeliveredAt: null,
      lastFailedAt: DUE_TIME,
      failedRecipients: [RECIPIENT],
    });
  });

  it("delivers once and clears the failure when SMTP is back", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();
    const report = await createReport(admin, { recipients: [RECIPIENT] });
    smtp.isDown = true;
    await runScheduler(DUE_TIME);

    smtp.isDown = false;
    await retryFailedJobs();

    expect(smtp.messages).toHaveLength(1);
    expect(await fetchReport(admin, report)).toMatchObject({
      lastDeliveredAt: DUE_TIME,
      lastFailedAt: null,
    });
  });

  it("retries only the recipient whose delivery failed", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();
    await createReport(admin, { recipients: [RECIPIENT, "owner@example.com"] });
    smtp.rejectedAddresses = [RECIPIENT];
    await runScheduler(DUE_TIME);

    smtp.rejectedAddresses = [];
    await retryFailedJobs();

    expect(smtp.messages.map(({ to }) => to.text)).toEqual(["owner@example.com", RECIPIENT]);
  });

  it("abandons the retry for a recipient who has been removed", async () => {
    const smtp = await startSmtpServer();
    const { admin } = await createTenant();
    const report = await createReport(admin, { recipients: [RECIPIENT] });
    smtp.isDown = true;
    await runScheduler(DUE_TIME);
    await admin.api.patch(`/reports/${report.id}`).send({ recipients: [] });

    smtp.isDown = false;
    await retryFailedJobs();

    expect(smtp.messages).toEqual([]);
  });
});
