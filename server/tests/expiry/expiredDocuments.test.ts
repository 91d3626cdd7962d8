import { expect, it } from "vitest";
import { triggerExpiryJob } from "../support/fixtures/approvals.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { listAuditEvents } from "../support/rows.js";

it.each([
  ["2027-04-01T09:59:59Z", "approved"],
  ["2027-04-01T10:00:00Z", "expired"],
])("at %s a document that ends March 31 in Honolulu is %s", async (instant, expectedStatus) => {
  const { admin, insurance } = await createTenant({
    facility: { timezone: "Pacific/Honolulu" },
    insurance: { expiresOn: "2027-03-31" },
  });

  await triggerExpiryJob(instant);

  const response = await admin.api.get(`/documents/${insurance.id}`);
  expect(response.body.status).toBe(expectedStatus);
});

it("leaves a rejected document rejected", async () => {
  const { admin, insurance } = await createTenant({
    insurance: { expiresOn: "2027-01-10" },
    insuranceReview: { status: "rejected" },
  });

  await triggerExpiryJob();

  const response = await admin.api.get(`/documents/${insurance.id}`);
  expect(response.body.status).toBe("rejected");
});

it("expires a document and locks its vendor once when runs overlap", async () => {
  await createTenant({
    facility: { lockoutOnExpiry: true },
    insurance: { expiresOn: "2027-01-10" },
  });

  await Promise.all([triggerExpiryJob(), triggerExpiryJob(), triggerExpiryJob()]);

  expect(await listAuditEvents()).toMatchObject([
    { action: "document.expire" },
    { action: "vendor.lock" },
  ]);
});
