import { expect, it } from "vitest";
import { enqueueDueReports } from "../../src/modules/reports/enqueueDueReports.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createReport, fetchReport, runScheduler } from "../support/fixtures/reports.js";
import { clock, dependencies, mailGateway, runPendingJobs } from "../support/testServer.js";

const recipients = ["billing@example.com"];

/** The last part of each subject, with Intl's narrow spaces replaced by ordinary ones. */
function listMailedPeriods() {
  return mailGateway.messages.map(({ subject }) => subject.split(" · ").at(-1).replace(/\s/g, " "));
}

it.each([
  { period: "realtime", currentTime: "2027-01-11T10:59Z", nextRunAt: "2027-01-11T11:00:00.000Z" },
  { period: "realtime", currentTime: "2027-03-13T11:00Z", nextRunAt: "2027-03-14T10:00:00.000Z" },
  { period: "weekly", currentTime: "2027-01-11T11:00Z", nextRunAt: "2027-01-18T11:00:00.000Z" },
  { period: "monthly", currentTime: "2027-01-31T15:00Z", nextRunAt: "2027-02-01T11:00:00.000Z" },
  { period: "custom", currentTime: "2027-01-11T15:00Z", nextRunAt: null },
])(
  "schedules a $period report saved at $currentTime for $nextRunAt",
  async ({ period, currentTime, nextRunAt }) => {
    const { admin } = await createFacility();
    clock.setTime(currentTime);

    const report = await createReport(admin, {
      period,
      fromDate: "2027-01-01",
      toDate: "2027-01-02",
      recipients,
    });

    expect(report.nextRunAt).toBe(nextRunAt);
  },
);

it("does not schedule a report without recipients", async () => {
  const { admin } = await createFacility();

  expect((await createReport(admin)).nextRunAt).toBeNull();
});

it("sends nothing before 06:00 facility time", async () => {
  const { admin } = await createFacility();
  await createReport(admin, { recipients });

  await runScheduler("2027-01-18T05:59-05:00");

  expect(mailGateway.messages).toEqual([]);
});

it("sends the completed month on the 1st", async () => {
  const { admin } = await createFacility();
  await createReport(admin, { period: "monthly", recipients });

  await runScheduler("2027-02-01T06:00-05:00");

  expect(listMailedPeriods()).toEqual(["Jan 1 – 31, 2027"]);
});

it("sends one email when two processes start a day after it was due", async () => {
  const { admin } = await createFacility({ timezone: "Asia/Kolkata" });
  const report = await createReport(admin, { recipients });
  clock.setTime("2027-01-19T09:00Z");

  await Promise.all([enqueueDueReports(dependencies), enqueueDueReports(dependencies)]);
  await Promise.all([runPendingJobs(), runPendingJobs()]);

  expect(report.nextRunAt).toBe("2027-01-18T00:30:00.000Z");
  expect(listMailedPeriods()).toEqual(["Jan 11 – 17, 2027"]);
  expect((await fetchReport(admin, report)).nextRunAt).toBe("2027-01-25T00:30:00.000Z");
});

it("sends each week that was missed during downtime", async () => {
  const { admin } = await createFacility();
  await createReport(admin, { recipients });

  await runScheduler("2027-01-27T12:00Z");

  expect(listMailedPeriods().sort()).toEqual(["Jan 11 – 17, 2027", "Jan 18 – 24, 2027"]);
});

it("sends a real-time report once after several days of downtime", async () => {
  const { admin } = await createFacility();
  await createReport(admin, { period: "realtime", recipients });

  await runScheduler("2027-01-15T07:00-05:00");

  expect(listMailedPeriods()).toEqual(["On site as of Jan 15, 2027, 7:00 AM"]);
});

it("still sends a due report that was renamed before the scheduler ran", async () => {
  const { admin } = await createFacility();
  const report = await createReport(admin, { recipients });
  clock.setTime("2027-01-18T06:05-05:00");
  await admin.api.patch(`/reports/${report.id}`).send({ name: "Hours" }).expect(200);

  await runScheduler("2027-01-18T06:15-05:00");

  expect(mailGateway.messages).toHaveLength(1);
});

it("moves the delivery to 06:00 in the facility's new time zone", async () => {
  const { admin, facility } = await createFacility();
  const report = await createReport(admin, { recipients });

  await admin.api.patch(`/facilities/${facility.id}`).send({ timezone: "America/Los_Angeles" });

  expect((await fetchReport(admin, report)).nextRunAt).toBe("2027-01-18T14:00:00.000Z");
});
