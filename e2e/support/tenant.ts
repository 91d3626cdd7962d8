// Builds a test's starting state through the public API.
import sharp from "sharp";
import { drawPortrait } from "../../server/dev/seed/drawPortrait";
import { generateEmail, signInUser } from "./apiUsers";

export function createSampleJpeg() {
  return sharp({ create: { width: 600, height: 600, channels: 3, background: "#35506B" } })
    .jpeg()
    .toBuffer();
}

export async function buildUploadForm(fields, jpeg = createSampleJpeg()) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([await jpeg], { type: "image/jpeg" }), "sample.jpg");
  return form;
}

/** `sampleName` names the sample employee to draw. */
export function buildPortraitForm(sampleName = "Marisol Vega") {
  return buildUploadForm({}, drawPortrait(sampleName, 600));
}

/** A facility in New York that has only its admin. */
export async function createFacility() {
  const admin = await signInUser(generateEmail("admin"), "Dana Reyes");
  const facility = await admin.api.post("/facilities", {
    name: "Harbor Tower",
    timezone: "America/New_York",
  });
  return { admin, facility };
}

export function createLocation(admin) {
  return admin.api.post("/locations", { name: "Loading dock", lat: 40, lng: -74, radiusM: 100 });
}

export async function createSecurityOfficer(admin) {
  const security = await signInUser(generateEmail("security"), "Omar Haddad");
  const invitation = await admin.api.post("/invitations", {
    email: security.email,
    role: "security",
  });
  await security.api.post(`/invitations/${invitation.id}/accept`);
  return security;
}

/** A vendor that has only its admin. */
export async function createVendor() {
  const vendorAdmin = await signInUser(generateEmail("vendor"), "Victor Lang");
  const vendor = await vendorAdmin.api.post("/vendors", {
    name: "Brightline Cleaning",
    contactEmail: vendorAdmin.email,
  });
  return { vendorAdmin, vendor };
}

/** A signed-in employee, with their employee `id`, who has no portrait or document yet. */
export async function createEmployee(vendor, fullName = "Marisol Vega") {
  const user = await signInUser(generateEmail("employee"));
  const { id } = await user.api.post("/vendors/join", { inviteCode: vendor.inviteCode, fullName });
  return { ...user, id, fullName };
}

export async function approveEmployee(
  { admin, facility, vendorAdmin },
  employee,
  sampleName?: string,
) {
  const { portraitId } = await vendorAdmin.api.put(
    `/employees/${employee.id}/portrait`,
    await buildPortraitForm(sampleName),
  );
  await vendorAdmin.api.post(`/employees/${employee.id}/submit`, { facilityId: facility.id });
  await uploadApprovedDocument(
    { admin, vendorAdmin },
    { ownerType: "employee", ownerId: employee.id, type: "photo_id" },
  );
  await admin.api.patch(`/employees/${employee.id}/review`, { status: "approved", portraitId });
}

/** All four roles, with an approved employee. `accessWindow` overrides the around-the-clock default. */
export async function createTenant({ accessWindow } = {}) {
  const { admin, facility } = await createFacility();
  const location = await createLocation(admin);
  const security = await createSecurityOfficer(admin);
  const { vendorAdmin, vendor } = await createVendor();
  const employee = await createEmployee(vendor);
  const tenant = { admin, facility, location, security, vendorAdmin, vendor, employee };

  await vendorAdmin.api.post("/facilities/join", { inviteCode: facility.inviteCode });
  await uploadApprovedDocument(tenant, {
    ownerType: "vendor",
    ownerId: vendor.id,
    type: "general_liability",
    expiresOn: "2099-12-31",
  });
  await admin.api.patch(`/vendors/${vendor.id}/access`, { status: "approved" });
  await approveEmployee(tenant, employee);
  await admin.api.post("/access-windows", {
    locationId: location.id,
    vendorId: vendor.id,
    days: [0, 1, 2, 3, 4, 5, 6],
    startTime: "00:00",
    endTime: "00:00",
    fromDate: "2020-01-01",
    ...accessWindow,
  });
  return tenant;
}

async function uploadApprovedDocument({ admin, vendorAdmin }, fields) {
  const { id } = await vendorAdmin.api.post("/documents", await buildUploadForm(fields));
  await admin.api.patch(`/documents/${id}/review`, { status: "approved" });
}
