import { expect, it } from "vitest";
import { createRenewal, triggerExpiryJob } from "../support/fixtures/approvals.js";
import { createVendorDocument, linkDocument } from "../support/fixtures/documents.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { mailGateway, pushGateway, runPendingJobs } from "../support/testServer.js";

const IN_30_DAYS = { expiresOn: "2027-02-10" };
const MARCH_DATES = Array.from(
  { length: 31 },
  (_value, index) => `2027-03-${String(index + 1).padStart(2, "0")}`,
);

function listWarnings(user) {
  return listNotificationsByKind(user, "document_expiring");
}

async function listWarningDates(user) {
  return (await listWarnings(user)).map(({ createdAt }) => createdAt.slice(0, 10));
}

async function runJobTwiceDaily(dates) {
  for (const date of dates) {
    await triggerExpiryJob(`${date}T06:00:00Z`);
    await triggerExpiryJob(`${date}T18:00:00Z`);
  }
}

it("warns the vendor admin of a document that expires in 30 days (acceptance check 6)", async () => {
  const { vendorAdmin, insurance } = await createTenant({ insurance: IN_30_DAYS });

  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toMatchObject([
    { title: "General liability expires in 30 days", subjectId: insurance.id },
  ]);
});

it("does not warn before the facility's warnDays", async () => {
  const { vendorAdmin } = await createTenant({ facility: { warnDays: 29 }, insurance: IN_30_DAYS });

  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toEqual([]);
});

it("warns once at each of 30, 7 and 1 days", async () => {
  const { vendorAdmin } = await createTenant({ insurance: { expiresOn: "2027-03-31" } });

  await runJobTwiceDaily(MARCH_DATES);

  expect(await listWarningDates(vendorAdmin)).toEqual(["2027-03-01", "2027-03-24", "2027-03-30"]);
});

it("sends a warning missed during downtime on the next run", async () => {
  const { vendorAdmin } = await createTenant({ insurance: { expiresOn: "2027-03-31" } });

  await runJobTwiceDaily(MARCH_DATES.filter((date) => date !== "2027-03-24"));

  expect(await listWarningDates(vendorAdmin)).toEqual(["2027-03-01", "2027-03-25", "2027-03-30"]);
});

it("sends only the most urgent of several crossed thresholds", async () => {
  const { vendorAdmin } = await createTenant({ insurance: { expiresOn: "2027-01-12" } });

  await triggerExpiryJob();
  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toMatchObject([
    { title: "General liability expires tomorrow" },
  ]);
});

it("warns an employee of their own documents only", async () => {
  const { employee, photoId } = await createTenant({ insurance: IN_30_DAYS, photoId: IN_30_DAYS });

  await triggerExpiryJob();

  expect(await listWarnings(employee)).toMatchObject([{ subjectId: photoId.id }]);
});

it("warns once of a document that is shared with two facilities", async () => {
  const { vendor, vendorAdmin, insurance } = await createTenant({ insurance: IN_30_DAYS });
  const { facility } = await createFacility({ warnDays: 60 });
  await linkVendor(facility, vendor);
  await linkDocument(facility, insurance);

  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toHaveLength(1);
});

it("warns of a document that is shared with no facility", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createVendorDocument(vendor, IN_30_DAYS);

  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toHaveLength(1);
});

it("does not warn of a rejected document", async () => {
  const { vendorAdmin } = await createTenant({
    insurance: IN_30_DAYS,
    insuranceReview: { status: "rejected" },
  });

  await triggerExpiryJob();

  expect(await listWarnings(vendorAdmin)).toEqual([]);
});

it.each([
  { status: "approved", issuedOn: "2027-07-01", warningCount: 0 },
  { status: "approved", issuedOn: "2027-07-02", warningCount: 1 },
  { status: "submitted", issuedOn: "2027-07-01", warningCount: 1 },
])(
  "sends $warningCount warnings of a June 30 expiry when the $status renewal starts $issuedOn",
  async ({ warningCount, ...renewal }) => {
    const tenant = await createTenant({ insurance: { expiresOn: "2027-06-30" } });
    await createRenewal(tenant, { ...renewal, createdAt: new Date("2027-06-20") });

    await triggerExpiryJob("2027-06-29T12:00:00Z");

    expect(await listWarnings(tenant.vendorAdmin)).toHaveLength(warningCount);
  },
);

it("does not treat a document that was uploaded earlier as a replacement", async () => {
  const tenant = await createTenant({ insurance: IN_30_DAYS });
  await createRenewal(tenant, { status: "approved", createdAt: new Date("2026-01-01") });

  await triggerExpiryJob();

  expect(await listWarnings(tenant.vendorAdmin)).toHaveLength(1);
});

it("pushes the warning", async () => {
  const { vendorAdmin } = await createTenant({ insurance: IN_30_DAYS });

  await triggerExpiryJob();
  await runPendingJobs();

  expect(pushGateway.messages).toMatchObject([{ userId: vendorAdmin.userId }]);
});

it("mails a recipient's warnings in one message, also when runs overlap", async () => {
  const { vendorAdmin } = await createTenant({ insurance: IN_30_DAYS, photoId: IN_30_DAYS });

  await Promise.all([triggerExpiryJob(), triggerExpiryJob(), triggerExpiryJob()]);
  await runPendingJobs();

  expect(mailGateway.messages.filter(({ to }) => to === vendorAdmin.email)).toMatchObject([
    { subject: "2 documents expire soon" },
  ]);
});

it("writes the email in the recipient's language", async () => {
  const { vendorAdmin } = await createTenant({ insurance: IN_30_DAYS });
  await vendorAdmin.api.patch("/me").send({ locale: "es" });

  await triggerExpiryJob();
  await runPendingJobs();

  expect(mailGateway.messages).toMatchObject([{ subject: "Un documento vence pronto" }]);
});
