import { pressButton, pressButtons } from "../support/buttons";
import { capturePrintLayout } from "../support/capturePrintLayout";
import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";
import { createNewAdmin } from "../support/newUsers";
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

defineScenes("reports", [
  { name: "list", user: "admin", path: "/reports", hasQuery: true, isMain: true },
  { name: "list-empty", user: createNewAdmin, path: "/reports" },
  {
    name: "menu-sheet",
    user: "admin",
    path: "/reports",
    prepare: pressButtons("Actions for Monthly hours"),
  },
  {
    name: "delete-sheet",
    user: "admin",
    path: "/reports",
    prepare: pressButtons("Actions for Monthly hours", "Delete"),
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
      await pressButton(page, "Save report");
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
    prepare: pressButtons("Vendors"),
  },
  {
    name: "preview",
    user: "admin",
    path: "/reports/report-builder",
    prepare: async (page) => {
      await pressButton(page, "Run");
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
    prepare: pressButtons("Previous period"),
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
    prepare: pressButtons("See every vendor’s total"),
  },
  {
    name: "email-sheet",
    user: "admin",
    path: buildResultPath("Weekly hours"),
    prepare: pressButtons("Email"),
  },
  {
    name: "result-monthly",
    user: "admin",
    path: buildResultPath("Monthly hours"),
    prepare: (page) => capturePrintLayout(page, "reports/result-monthly.printed"),
  },
]);
