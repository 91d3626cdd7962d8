import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";
import { createFacility } from "../support/tenant";

const TALL_PHONE = { viewport: { width: 390, height: 1760 } };

function buildReportPath(screenPath, reportName) {
  return async (admin) => {
    const { items } = await admin.api.get("/reports");
    return `/reports/${screenPath}?reportId=${items.find(({ name }) => name === reportName).id}`;
  };
}

function buildResultPath(reportName) {
  return buildReportPath("report-result", reportName);
}

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function createAdminWithReport(period) {
  const { admin } = await createFacility();
  await admin.api.post("/reports", { name: "Every visit", period });
  return admin;
}

async function showDeliveryFailure(page) {
  await page.route(`${API_URL}/reports/*`, async (route) => {
    const response = await route.fetch();
    const failure = { lastFailedAt: new Date(), failedRecipients: ["billing@example.com"] };
    await route.fulfill({ response, json: { ...(await response.json()), ...failure } });
  });
  await page.reload();
}

async function showPrintLayout(page) {
  await clickButton(page, "Print");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  await page.goto("about:blank");
  await page.setContent(html);
  await page.addStyleTag({ content: "body { margin: 14mm; }" });
}

defineScenes("reports", [
  { name: "list", user: "admin", path: "/reports", hasQuery: true, isMain: true },
  { name: "list-empty", user: async () => (await createFacility()).admin, path: "/reports" },
  {
    name: "menu-sheet",
    user: "admin",
    path: "/reports",
    prepare: (page) => clickButton(page, "Actions for Monthly hours"),
  },
  {
    name: "delete-sheet",
    user: "admin",
    path: "/reports",
    prepare: async (page) => {
      await clickButton(page, "Actions for Monthly hours");
      await clickButton(page, "Delete");
    },
  },
  {
    name: "builder",
    user: "admin",
    path: buildReportPath("report-builder", "Monthly hours"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "builder-invalid",
    user: "admin",
    path: "/reports/report-builder",
    contextOptions: TALL_PHONE,
    prepare: async (page) => {
      await page.getByLabel("Send to").fill("billing@example");
      await clickButton(page, "Save report");
    },
  },
  {
    name: "builder-custom",
    user: "admin",
    path: "/reports/report-builder",
    prepare: (page) => page.getByRole("radio", { name: "Custom" }).click(),
  },
  {
    name: "vendor-filter-sheet",
    user: "admin",
    path: "/reports/report-builder",
    prepare: (page) => clickButton(page, "Vendors"),
  },
  {
    name: "preview",
    user: "admin",
    path: "/reports/report-builder",
    prepare: async (page) => {
      await clickButton(page, "Run");
      await page.getByRole("button", { name: "CSV" }).waitFor();
    },
  },
  {
    name: "result",
    user: "admin",
    path: buildResultPath("Weekly hours"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "result-previous-month",
    user: "admin",
    path: buildResultPath("Monthly hours"),
    contextOptions: TALL_PHONE,
    prepare: (page) => clickButton(page, "Previous period"),
  },
  {
    name: "result-by-vendor",
    user: "admin",
    path: buildResultPath("Monthly hours"),
    isMain: true,
    prepare: (page) => page.getByRole("radio", { name: "By vendor" }).click(),
  },
  { name: "result-live", user: "admin", path: buildResultPath("At the dock now") },
  {
    name: "result-empty",
    user: () => createAdminWithReport("weekly"),
    path: buildResultPath("Every visit"),
  },
  {
    name: "result-live-empty",
    user: () => createAdminWithReport("realtime"),
    path: buildResultPath("Every visit"),
  },
  {
    name: "result-delivery-failure",
    user: "admin",
    path: buildResultPath("Turned away"),
    prepare: showDeliveryFailure,
  },
  {
    name: "vendor-totals-sheet",
    user: "admin",
    path: buildResultPath("At the dock now"),
    prepare: (page) => clickButton(page, "See every vendor’s total"),
  },
  {
    name: "email-sheet",
    user: "admin",
    path: buildResultPath("Weekly hours"),
    prepare: (page) => clickButton(page, "Email"),
  },
  {
    name: "print-layout",
    user: "admin",
    path: buildResultPath("Monthly hours"),
    contextOptions: { viewport: { width: 816, height: 1056 }, isMobile: false },
    prepare: showPrintLayout,
  },
  {
    name: "live-board-sheet",
    user: "admin",
    path: "/live",
    prepare: (page) => clickButton(page, "Print or email who is on site"),
  },
]);
