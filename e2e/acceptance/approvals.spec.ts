import { createPendingVendor, getRelativeDate, uploadCertificate } from "../support/certificates";
import { createFacility, createVendor } from "../support/tenant";
import { expect, test } from "../support/test";
import { submitCertificateForm } from "../support/uploads";

function findButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function joinFacility(page, inviteCode) {
  await findButton(page, /Join a facility/)
    .first()
    .click();
  await page.getByLabel("Invite code").fill(inviteCode);
  await findButton(page, "Join facility").click();
  await expect(page.getByText("You joined Harbor Tower")).toBeVisible();
}

async function uploadInsurance(page, expiresOn) {
  await page.getByRole("tab", { name: "Documents" }).click();
  await submitCertificateForm(page, { expiresOn });
  await expect(page.getByText("Document uploaded")).toBeVisible();
}

test("check 2: the admin approves the pending insurance of a vendor that redeemed the invite", async ({
  openApp,
}) => {
  const { admin, facility } = await createFacility();
  const { vendorAdmin } = await createVendor();
  const vendorPage = await openApp(vendorAdmin);
  await joinFacility(vendorPage, facility.inviteCode);
  await uploadInsurance(vendorPage, getRelativeDate(60));

  const adminPage = await openApp(admin, { path: "/vendors" });
  await findButton(adminPage, /2 requests to review/).click();
  await findButton(adminPage, /General liability/).click();
  await findButton(adminPage, "Approve").click();

  await expect(findButton(adminPage, /General liability.*Approved/)).toBeVisible();
  await expect(findButton(vendorPage, /General liability.*Approved/).first()).toBeVisible();
});

test("the admin approves a certificate below the minimum with a reason", async ({ openApp }) => {
  const tenant = await createPendingVendor();
  const { id } = await uploadCertificate(tenant, { eachOccurrenceAmount: 500_000 });
  const page = await openApp(tenant.admin, { path: `/vendors/document-review?documentId=${id}` });
  await expect(page.getByText("Below your minimum of $1,000,000")).toBeVisible();

  await findButton(page, "Approve").click();
  await page.getByLabel("Reason", { exact: true }).fill("Deliveries only");
  await findButton(page, "Approve anyway").click();
  await findButton(page, /General liability.*Approved/).click();

  await expect(page.getByText("Deliveries only")).toBeVisible();
});
