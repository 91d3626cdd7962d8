import { expect, it } from "vitest";
import { documentReviews } from "../../src/db/schema/approvals.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { createVendorDocument } from "../support/fixtures/documents.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { listRows } from "../support/rows.js";

function joinFacility(vendorAdmin, inviteCode) {
  return vendorAdmin.api.post("/facilities/join").send({ inviteCode });
}

it.each(["K7QM42XD", "k7qm-42xd", " K7QM 42XD ", "K7QM–42XD"])(
  "links the vendor as pending for the code typed as %j",
  async (typedCode) => {
    const { facility } = await createFacility({ inviteCode: "K7QM42XD" });
    const { vendorAdmin } = await createVendor();

    const response = await joinFacility(vendorAdmin, typedCode);

    expect(response.body).toMatchObject({ facilityId: facility.id, status: "pending" });
  },
);

it("submits the company's unshared documents for review", async () => {
  const { facility } = await createFacility();
  const { vendor, vendorAdmin } = await createVendor();
  const insurance = await createVendorDocument(vendor);

  await joinFacility(vendorAdmin, facility.inviteCode);

  expect(await listRows(documentReviews)).toMatchObject([
    { facilityId: facility.id, documentId: insurance.id, status: "submitted" },
  ]);
});

it("notifies the admin once when the vendor joins twice at the same time", async () => {
  const { facility, admin } = await createFacility();
  const { vendorAdmin } = await createVendor();

  await Promise.all([
    joinFacility(vendorAdmin, facility.inviteCode),
    joinFacility(vendorAdmin, facility.inviteCode),
  ]);

  expect(await listRows(notifications)).toMatchObject([
    { kind: "vendor_joined", userId: admin.userId },
  ]);
});

it.each(["approved", "denied", "suspended", "locked"])(
  "keeps the status %s when the vendor joins again",
  async (status) => {
    const { facility, vendorAdmin } = await createTenant({ facilityVendor: { status } });

    const response = await joinFacility(vendorAdmin, facility.inviteCode);

    expect(response).toMatchObject({ status: 200, body: { status } });
  },
);

it("refuses a code that has been regenerated", async () => {
  const { facility, admin } = await createFacility();
  const { vendorAdmin } = await createVendor();
  await admin.api.post(`/facilities/${facility.id}/regenerate-invite-code`);

  const response = await joinFacility(vendorAdmin, facility.inviteCode);

  expect(response).toMatchObject({ status: 404, body: { code: "invite_code_not_found" } });
});

it("refuses even the correct code after 10 wrong ones", async () => {
  const { facility } = await createFacility();
  const { vendorAdmin } = await createVendor();
  await Promise.all(Array.from({ length: 10 }, () => joinFacility(vendorAdmin, "00000000")));

  const response = await joinFacility(vendorAdmin, facility.inviteCode);

  expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
});
