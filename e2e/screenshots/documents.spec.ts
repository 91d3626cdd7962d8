import { pressButton, pressButtons } from "../support/buttons";
import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";
import { downloadImage, downloadPortrait } from "../support/images";
import { createNewEmployee, createNewVendorAdmin } from "../support/newUsers";
import { buildUploadForm, createFacility, createVendor } from "../support/tenant";
import { chooseFile, submitCertificateForm } from "../support/uploads";

const TOAST_DURATION_MS = 5500;
const ZOOM_DURATION_MS = 400;

/** Has a submitted, a rejected, a missing and a shareable requirement, at two facilities. */
async function createVendorWithRequirements() {
  const { vendorAdmin, vendor } = await createVendor();
  const harbor = await createFacility();
  const westgate = await createFacility();
  await harbor.admin.api.patch(`/facilities/${harbor.facility.id}`, {
    requiredVendorDocumentTypes: ["general_liability", "workers_compensation", "auto_liability"],
  });
  await westgate.admin.api.patch(`/facilities/${westgate.facility.id}`, { name: "Westgate Mall" });
  await vendorAdmin.api.post("/facilities/join", { inviteCode: harbor.facility.inviteCode });

  const fields = { ownerType: "vendor", ownerId: vendor.id, expiresOn: "2099-12-31" };
  await vendorAdmin.api.post(
    "/documents",
    await buildUploadForm({ ...fields, type: "general_liability" }),
  );
  const { id } = await vendorAdmin.api.post(
    "/documents",
    await buildUploadForm({ ...fields, type: "auto_liability" }),
  );
  await harbor.admin.api.patch(`/documents/${id}/review`, {
    status: "rejected",
    reason: "The second page is missing",
  });
  await vendorAdmin.api.post("/facilities/join", { inviteCode: westgate.facility.inviteCode });
  return vendorAdmin;
}

async function getMembership(user) {
  return (await user.api.get("/me")).memberships[0];
}

async function findDocument(user, query: string) {
  return (await user.api.get(`/documents?${query}`)).items[0];
}

function buildDetailPath(query: string) {
  return async (user) =>
    `/documents/document-detail?documentId=${(await findDocument(user, query)).id}`;
}

async function buildUploadPath(user) {
  return `/documents/document-upload?ownerType=vendor&ownerId=${(await getMembership(user)).organizationId}`;
}

async function buildPortraitPath(user) {
  return `/documents/portrait-capture?employeeId=${(await getMembership(user)).id}`;
}

async function choosePortrait(page, user) {
  await chooseFile(page, "Choose photo", await downloadPortrait(user));
  await page.getByRole("button", { name: "Use this portrait" }).waitFor();
}

/** Leaves one refused upload, one that is being sent and one that waits. */
async function fillQueue(page) {
  await submitCertificateForm(page, {
    file: { name: "policy.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") },
  });
  await page.getByRole("button", { name: "Choose another file" }).waitFor();
  await page.route(`${API_URL}/documents`, () => undefined);
  await submitCertificateForm(page);
  await submitCertificateForm(page);
  await page.waitForTimeout(TOAST_DURATION_MS);
}

const certificateScene = { user: "vendor", path: buildDetailPath("ownerType=vendor") };
const uploadScene = { user: "vendor", path: buildUploadPath };
const portraitScene = { user: "employee", path: buildPortraitPath };

defineScenes("documents", [
  { name: "list-vendor", user: "vendor", path: "/documents", hasQuery: true },
  {
    name: "list-crew",
    user: "vendor",
    path: "/documents",
    isMain: true,
    prepare: (page) => page.getByRole("radio", { name: "Employees" }).click(),
  },
  { name: "list-employee", user: "employee", path: "/documents", isMain: true },
  {
    name: "list-requirements",
    user: createVendorWithRequirements,
    path: "/documents",
    isMain: true,
  },
  { name: "list-vendor-empty", user: createNewVendorAdmin, path: "/documents" },
  {
    name: "list-crew-empty",
    user: createNewVendorAdmin,
    path: "/documents",
    prepare: (page) => page.getByRole("radio", { name: "Employees" }).click(),
  },
  { name: "list-employee-empty", user: createNewEmployee, path: "/documents" },
  {
    name: "share-sheet",
    user: createVendorWithRequirements,
    path: "/documents",
    prepare: pressButtons("Share"),
  },
  {
    name: "queue",
    user: createNewVendorAdmin,
    path: "/documents",
    prepare: fillQueue,
    isMain: true,
  },
  {
    name: "queue-remove-sheet",
    user: createNewVendorAdmin,
    path: "/documents",
    prepare: async (page) => {
      await page.context().setOffline(true);
      await submitCertificateForm(page);
      await page.getByRole("heading", { name: "Uploads" }).waitFor();
      await pressButton(page, "Remove");
    },
  },
  { ...certificateScene, name: "detail", hasQuery: true, isMain: true },
  { name: "detail-rejected", user: "vendor", path: buildDetailPath("status=rejected") },
  {
    ...certificateScene,
    name: "detail-zoom",
    prepare: async (page) => {
      await pressButton(page, "Next page");
      await page.getByText("Page 2 of 2").waitFor();
      await pressButton(page, "View full screen");
      await pressButton(page, "Zoom in");
      await page.waitForTimeout(ZOOM_DURATION_MS);
      await page.mouse.move(100, 400);
      await page.mouse.down();
      await page.mouse.move(300, 500, { steps: 10 });
      await page.mouse.up();
    },
  },
  { ...uploadScene, name: "upload", hasQuery: true, isMain: true },
  { ...uploadScene, name: "upload-invalid", prepare: pressButtons("Upload") },
  {
    ...uploadScene,
    name: "upload-expired",
    prepare: async (page, user) => {
      const { id } = await findDocument(user, "ownerType=vendor");
      await chooseFile(page, "Choose photo", await downloadImage(user, `/documents/${id}/pages/1`));
      await page.getByText("Ready to upload").waitFor();
      await page.getByLabel("Expires", { exact: true }).fill("2020-12-31");
    },
  },
  {
    ...uploadScene,
    name: "upload-type-sheet",
    prepare: pressButtons("Document type: General liability"),
  },
  {
    ...uploadScene,
    name: "upload-facilities-sheet",
    user: createVendorWithRequirements,
    prepare: pressButtons("Send to: Harbor Tower, Westgate Mall"),
  },
  { ...portraitScene, name: "portrait", hasQuery: true, isMain: true },
  { ...portraitScene, name: "portrait-empty", user: createNewEmployee },
  { ...portraitScene, name: "portrait-preview", prepare: choosePortrait },
  {
    ...portraitScene,
    name: "portrait-warning-sheet",
    prepare: async (page, user) => {
      await choosePortrait(page, user);
      await pressButton(page, "Use this portrait");
    },
  },
  {
    ...portraitScene,
    name: "portrait-delete-sheet",
    prepare: pressButtons("Delete portrait"),
  },
]);
