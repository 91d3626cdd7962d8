import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";
import { buildUploadForm, createEmployee, createFacility, createVendor } from "../support/tenant";
import { chooseFile, uploadCertificate } from "../support/uploads";

const TOAST_DURATION_MS = 5500;
const ZOOM_DURATION_MS = 400;

function pressButton(page, name: string) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function createEmptyVendor() {
  return (await createVendor()).vendorAdmin;
}

async function createNewEmployee() {
  return createEmployee((await createVendor()).vendor);
}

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

async function downloadImage({ token }, path: string) {
  const response = await fetch(API_URL + path, { headers: { Authorization: `Bearer ${token}` } });
  return {
    name: "IMG_2041.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(await response.arrayBuffer()),
  };
}

async function choosePortrait(page, user) {
  const { portraitId } = await user.api.get(`/employees/${(await getMembership(user)).id}`);
  await chooseFile(
    page,
    "Choose photo",
    await downloadImage(user, `/portraits/${portraitId}?size=full`),
  );
  await page.getByRole("button", { name: "Use this portrait" }).waitFor();
}

/** Leaves one refused upload, one that is being sent and one that waits. */
async function fillQueue(page) {
  await uploadCertificate(page, {
    file: { name: "policy.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") },
  });
  await page.getByRole("button", { name: "Choose another file" }).waitFor();
  await page.route(`${API_URL}/documents`, () => undefined);
  await uploadCertificate(page);
  await uploadCertificate(page);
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
  { name: "list-vendor-empty", user: createEmptyVendor, path: "/documents" },
  {
    name: "list-crew-empty",
    user: createEmptyVendor,
    path: "/documents",
    prepare: (page) => page.getByRole("radio", { name: "Employees" }).click(),
  },
  { name: "list-employee-empty", user: createNewEmployee, path: "/documents" },
  {
    name: "share-sheet",
    user: createVendorWithRequirements,
    path: "/documents",
    prepare: (page) => pressButton(page, "Share"),
  },
  { name: "queue", user: createEmptyVendor, path: "/documents", prepare: fillQueue, isMain: true },
  {
    name: "queue-remove-sheet",
    user: createEmptyVendor,
    path: "/documents",
    prepare: async (page) => {
      await page.context().setOffline(true);
      await uploadCertificate(page);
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
  { ...uploadScene, name: "upload-invalid", prepare: (page) => pressButton(page, "Upload") },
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
    prepare: (page) => pressButton(page, "Document type: General liability"),
  },
  {
    ...uploadScene,
    name: "upload-facilities-sheet",
    user: createVendorWithRequirements,
    prepare: (page) => pressButton(page, "Send to: Harbor Tower, Westgate Mall"),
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
    prepare: (page) => pressButton(page, "Delete portrait"),
  },
]);
