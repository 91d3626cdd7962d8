import { toBuffer as drawQrCode } from "qrcode";
import sharp from "sharp";
import { createAssignment } from "../support/assignments";
import { CAMERA_ALLOWED, setCameraImage, setCameraQrCode } from "../support/camera";
import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";
import { downloadPortrait } from "../support/images";
import { createNewEmployee } from "../support/newUsers";
import { createFacility, createLocation, createTenant } from "../support/tenant";

const SCANNER_PATH = "/employee-home/scanner";
const PAST_WINDOW = { accessWindow: { toDate: "2020-12-31" } };

/** An employee of a new tenant, with the seeded employee's portrait, a dock and an elevator. */
async function createSceneEmployee(logins, tenantOptions) {
  const tenant = await createTenant(tenantOptions);
  const { admin, employee } = tenant;
  const { buffer, name } = await downloadPortrait(logins.employee);
  const form = new FormData();
  form.append("file", new Blob([buffer]), name);
  const { portraitId } = await employee.api.put(`/employees/${employee.id}/portrait`, form);
  await admin.api.patch(`/employees/${employee.id}/review`, { status: "approved", portraitId });
  await createAssignment(tenant, {
    kind: "dock",
    label: "Bay 2",
    startTime: "09:30",
    endTime: "11:00",
  });
  await createAssignment(tenant, {
    kind: "elevator",
    label: "Freight B",
    startTime: "10:00",
    endTime: "10:45",
  });
  return { ...employee, tenant };
}

async function createTwoSiteEmployee(logins) {
  const employee = await createSceneEmployee(logins);
  const { vendor, vendorAdmin } = employee.tenant;
  const { admin, facility } = await createFacility();
  await admin.api.patch(`/facilities/${facility.id}`, {
    name: "Eastgate Medical",
    requiredVendorDocumentTypes: [],
    requiredEmployeeDocumentTypes: ["criminal_record"],
  });
  await vendorAdmin.api.post("/facilities/join", { inviteCode: facility.inviteCode });
  await admin.api.patch(`/vendors/${vendor.id}/access`, { status: "approved" });
  await vendorAdmin.api.post(`/employees/${employee.id}/submit`, { facilityId: facility.id });
  return employee;
}

function requestVisit({ api, tenant }) {
  return api.post("/visits/scan", { qrToken: tenant.location.qrToken });
}

async function decideVisit(employee, decision) {
  const { id } = await requestVisit(employee);
  return employee.tenant.security.api.post(`/visits/${id}/decision`, decision);
}

function grantVisit(employee) {
  return decideVisit(employee, { decision: "grant" });
}

function buildVisitScene(name, createVisit, sceneOptions = {}) {
  return {
    name,
    user: createSceneEmployee,
    path: async (employee) => `/employee-home/check-in?visitId=${(await createVisit(employee)).id}`,
    ...sceneOptions,
  };
}

function buildHomeScene(name, createVisit, sceneOptions = {}) {
  return {
    name,
    user: createSceneEmployee,
    path: (employee) => createVisit(employee).then(() => "/employee-home"),
    ...sceneOptions,
  };
}

/** Too blurred to decode, so that the scanner stays idle. */
async function drawUnfocusedQrCode() {
  return sharp(await drawQrCode("unknown", { margin: 45, scale: 8 }))
    .blur(9)
    .toBuffer();
}

async function scanCode(page, { qrToken, buttonName = "Check in", expectedText }) {
  await setCameraQrCode(qrToken);
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByText(expectedText).waitFor();
}

/** For states that a real visit reaches only after minutes or hours. */
async function overrideVisit(page, values) {
  await page.route(`${API_URL}/visits/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...values } });
  });
  await page.reload();
}

defineScenes("employee-home", [
  { name: "cleared", user: "employee", path: "/employee-home", hasQuery: true, isMain: true },
  {
    name: "past-visits",
    user: "employee",
    prepare: (page) => page.getByText("Loading dock ·").last().scrollIntoViewIfNeeded(),
  },
  { name: "other-sites", user: createTwoSiteEmployee },
  {
    name: "not-cleared",
    user: createTwoSiteEmployee,
    prepare: (page) => page.getByRole("button", { name: "Eastgate Medical" }).click(),
  },
  { name: "first-run", user: createNewEmployee, isMain: true },
  buildHomeScene("waiting", requestVisit),
  buildHomeScene("on-site", grantVisit, { isMain: true }),
  buildHomeScene("check-out-sheet", grantVisit, {
    prepare: (page) => page.getByRole("button", { name: "Check out" }).click(),
  }),
  { name: "history", user: "employee", path: "/employee-home/visit-history", hasQuery: true },
  { name: "history-empty", user: createNewEmployee, path: "/employee-home/visit-history" },
  { name: "history-vendor", user: "vendor", path: "/people/visit-history" },
]);

defineScenes("check-in", [
  {
    name: "scanner",
    user: "employee",
    path: async () => {
      await setCameraImage(await drawUnfocusedQrCode());
      return SCANNER_PATH;
    },
    contextOptions: CAMERA_ALLOWED,
    isMain: true,
  },
  {
    name: "scanner-denied",
    user: "employee",
    path: SCANNER_PATH,
    prepare: (page) => page.getByText("Camera access is off").waitFor(),
    isMain: true,
  },
  {
    name: "scanner-unknown-code",
    user: "employee",
    contextOptions: CAMERA_ALLOWED,
    prepare: (page) => scanCode(page, { qrToken: "unknown", expectedText: "Code not recognized" }),
  },
  {
    name: "scanner-sending",
    user: "employee",
    contextOptions: CAMERA_ALLOWED,
    prepare: async (page) => {
      await page.route(`${API_URL}/visits/scan`, () => undefined);
      await scanCode(page, { qrToken: "unknown", expectedText: "Code scanned" });
    },
  },
  {
    name: "scanner-no-connection",
    user: "employee",
    contextOptions: CAMERA_ALLOWED,
    prepare: async (page) => {
      await page.route(`${API_URL}/visits/scan`, (route) => route.abort());
      await scanCode(page, { qrToken: "unknown", expectedText: "No connection" });
    },
  },
  buildHomeScene("open-visit", grantVisit, {
    contextOptions: CAMERA_ALLOWED,
    prepare: async (page, { tenant }) => {
      const { qrToken } = await createLocation(tenant.admin);
      await scanCode(page, {
        qrToken,
        buttonName: "Scan another code",
        expectedText: "still open",
      });
    },
  }),
  buildVisitScene("waiting", requestVisit, { hasQuery: true, isMain: true }),
  buildVisitScene("granted", grantVisit, { isMain: true }),
  buildVisitScene("denied", (employee) =>
    decideVisit(employee, { decision: "deny", denyReasonCode: "photo_mismatch" }),
  ),
  buildVisitScene(
    "alarm",
    async (employee) => {
      const { admin, facility } = employee.tenant;
      await admin.api.patch(`/facilities/${facility.id}`, {
        requiredEmployeeDocumentTypes: ["photo_id", "criminal_record"],
      });
      return requestVisit(employee);
    },
    { user: (logins) => createSceneEmployee(logins, PAST_WINDOW), isMain: true },
  ),
  buildVisitScene("cancelled", requestVisit, {
    prepare: async (page) => {
      await page.getByRole("button", { name: "Cancel request" }).click();
      await page.getByText("Request cancelled").waitFor();
    },
  }),
  buildVisitScene("timed-out", requestVisit, {
    prepare: async (page) => {
      await overrideVisit(page, { state: "cancelled", cancelReason: "timeout" });
      await page.getByText("Nobody answered").waitFor();
    },
  }),
  buildVisitScene("checked-out", grantVisit, {
    prepare: async (page, { api }) => {
      const [{ id }] = (await api.get("/visits")).items;
      await api.post(`/visits/${id}/check-out`);
      await page.getByText("You’re checked out").waitFor();
    },
  }),
  buildVisitScene("auto-checked-out", async (employee) => {
    const visit = await grantVisit(employee);
    const outsideFix = { lat: 40.0045, lng: -74 };
    await employee.api.post(`/visits/${visit.id}/position`, outsideFix);
    await employee.api.post(`/visits/${visit.id}/position`, outsideFix);
    return visit;
  }),
]);
