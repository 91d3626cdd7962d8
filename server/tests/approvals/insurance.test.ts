import { expect, it } from "vitest";
import { createLockedTenant, createRenewal } from "../support/fixtures/approvals.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { listAuditEvents } from "../support/rows.js";

const MINIMUM = { facility: { minimumLiabilityAmount: 1_000_000 } };

async function getReviewContext({ admin }, document) {
  const response = await admin.api.get(`/documents/${document.id}/review`).expect(200);
  return response.body;
}

it.each([
  [1_000_000, true],
  [999_999, false],
  [null, false],
])("compares an amount of %s with a minimum of 1,000,000", async (eachOccurrenceAmount, isMet) => {
  const tenant = await createTenant(MINIMUM);
  const renewal = await createRenewal(tenant, { eachOccurrenceAmount });

  const { minimumComparison } = await getReviewContext(tenant, renewal);

  expect(minimumComparison).toEqual({ minimumAmount: 1_000_000, isMet });
});

it("applies no minimum to workers' compensation", async () => {
  const tenant = await createTenant(MINIMUM);
  const certificate = await createRenewal(tenant, { type: "workers_compensation" });

  const { minimumComparison } = await getReviewContext(tenant, certificate);

  expect(minimumComparison).toBeNull();
});

it("requires a reason to approve below the minimum", async () => {
  const tenant = await createTenant(MINIMUM);
  const { id } = await createRenewal(tenant, { eachOccurrenceAmount: 500_000 });

  const response = await tenant.admin.api
    .patch(`/documents/${id}/review`)
    .send({ status: "approved" });

  expect(response).toMatchObject({
    status: 400,
    body: { code: "below_minimum", fields: { reason: expect.any(String) } },
  });
});

it("audits the reason for an approval below the minimum", async () => {
  const tenant = await createTenant(MINIMUM);
  const { id } = await createRenewal(tenant, { eachOccurrenceAmount: 500_000 });

  await tenant.admin.api
    .patch(`/documents/${id}/review`)
    .send({ status: "approved", reason: "Umbrella policy" });

  expect(await listAuditEvents()).toMatchObject([
    { action: "document.approve", details: { reason: "Umbrella policy" } },
  ]);
});

it.each([
  ["2027-06-15", 0],
  ["2027-07-01", 0],
  ["2027-07-04", 3],
])(
  "after coverage through June 30, a start on %s leaves %i days uncovered",
  async (issuedOn, gapDayCount) => {
    const tenant = await createTenant({ insurance: { expiresOn: "2027-06-30" } });
    const renewal = await createRenewal(tenant, { issuedOn });

    const { previousCoverage } = await getReviewContext(tenant, renewal);

    expect(previousCoverage).toEqual({ expiresOn: "2027-06-30", gapDayCount });
  },
);

it("does not count a rejected certificate as previous coverage", async () => {
  const tenant = await createTenant({
    insurance: { expiresOn: "2027-06-30" },
    insuranceReview: { status: "rejected" },
  });
  const renewal = await createRenewal(tenant, { issuedOn: "2027-07-01" });

  const { previousCoverage } = await getReviewContext(tenant, renewal);

  expect(previousCoverage).toBeNull();
});

it("says that approving a valid renewal lifts the lock", async () => {
  const tenant = await createLockedTenant();

  const { liftsLock } = await getReviewContext(tenant, await createRenewal(tenant));

  expect(liftsLock).toBe(true);
});

it("says that a renewal that has not started does not lift the lock", async () => {
  const tenant = await createLockedTenant();
  const renewal = await createRenewal(tenant, { issuedOn: "2027-02-01" });

  const { liftsLock } = await getReviewContext(tenant, renewal);

  expect(liftsLock).toBe(false);
});

it("says that a renewal does not lift the lock while an ID has lapsed too", async () => {
  const tenant = await createLockedTenant({ photoId: { expiresOn: "2027-01-10" } });

  const { liftsLock } = await getReviewContext(tenant, await createRenewal(tenant));

  expect(liftsLock).toBe(false);
});
