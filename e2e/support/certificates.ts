import { buildUploadForm, createFacility, createVendor } from "./tenant";

const DAY_MS = 24 * 60 * 60 * 1000;

export function getRelativeDate(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A facility with lockout and a minimum of $1,000,000, and a vendor that has just joined it. */
export async function createPendingVendor() {
  const { admin, facility } = await createFacility();
  const { vendorAdmin, vendor } = await createVendor();
  await admin.api.patch(`/facilities/${facility.id}`, {
    minimumLiabilityAmount: 1_000_000,
    lockoutOnExpiry: true,
  });
  await vendorAdmin.api.post("/facilities/join", { inviteCode: facility.inviteCode });
  return { admin, vendorAdmin, vendor };
}

export async function uploadCertificate(
  { vendorAdmin, vendor },
  { daysLeft = 60, eachOccurrenceAmount = 2_000_000 } = {},
) {
  const form = await buildUploadForm({
    ownerType: "vendor",
    ownerId: vendor.id,
    type: "general_liability",
    expiresOn: getRelativeDate(daysLeft),
    eachOccurrenceAmount,
  });
  return vendorAdmin.api.post("/documents", form);
}
