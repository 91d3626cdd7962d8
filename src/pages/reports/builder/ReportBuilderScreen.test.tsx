import { screen } from "@testing-library/react-native";
import { buildLocation } from "../../../../dev/records/locations";
import { buildPage } from "../../../../dev/records/page";
import { buildSavedReport } from "../../../../dev/records/reports";
import { buildVendorSummary } from "../../../../dev/records/vendors";
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { ReportBuilderScreen } from "./ReportBuilderScreen";

async function renderBuilder(params) {
  server.setResponse("listVendors", buildPage([buildVendorSummary()]));
  server.setResponse("listLocations", buildPage([buildLocation()]));
  for (const operationId of ["getReport", "createReport", "updateReport"]) {
    server.setResponse(operationId, buildSavedReport());
  }
  const view = await renderScreen(ReportBuilderScreen, { role: "admin", params });
  await screen.findByLabelText("Name");
  return view;
}

async function saveReport(operationId) {
  await pressButton("Save report");
  return (await waitForRequest(operationId)).body;
}

async function pickCustomRange(fromDate, toDate) {
  await pressControl("radio", "Custom");
  await pickDateTime("First day", fromDate);
  await pickDateTime("Last day", toDate);
}

it("saves a template with the typed recipients", async () => {
  await renderBuilder({ template: "monthly" });

  await fillField("Send to", "billing@example.com, dana@example.com");

  expect(await saveReport("createReport")).toMatchObject({
    name: "Monthly hours",
    period: "monthly",
    recipients: ["billing@example.com", "dana@example.com"],
  });
});

it("runs a report that has no name yet", async () => {
  const { onNavigate } = await renderBuilder();
  await pressControl("radio", "Live");

  await pressButton("Run");

  expect(onNavigate).toHaveBeenCalledWith(
    "ReportPreview",
    expect.objectContaining({ period: "realtime" }),
  );
});

it("saves the chosen vendor as a filter", async () => {
  await renderBuilder({ reportId: "report-1" });
  await pressButton("Vendors");

  await pressControl("checkbox", "Brightline Cleaning");
  await pressButton("Done");

  expect((await saveReport("updateReport")).filters.vendorIds).toEqual(["vendor-1"]);
});

it("saves the columns in the chosen order", async () => {
  await renderBuilder({ reportId: "report-1" });

  await pressControl("checkbox", "Dock");
  await pressButton("Move Dock up");

  expect((await saveReport("updateReport")).columns).toEqual([
    "employee",
    "checkedIn",
    "dock",
    "hours",
  ]);
});

it("saves a duplicate as a new report", async () => {
  await renderBuilder({ copiedReportId: "report-1" });

  expect((await saveReport("createReport")).name).toBe("Copy of Weekly hours");
});

it("saves a custom range of 366 days", async () => {
  await renderBuilder({ template: "weekly" });

  await pickCustomRange(new Date(2026, 0, 1), new Date(2027, 0, 1));

  expect(await saveReport("createReport")).toMatchObject({
    period: "custom",
    fromDate: "2026-01-01",
    toDate: "2027-01-01",
  });
});

it.each([
  { toDate: new Date(2027, 0, 2), message: "A report covers at most 366 days." },
  { toDate: new Date(2025, 11, 31), message: "The last day can’t be before the first day." },
])("refuses to run a custom range with: $message", async ({ toDate, message }) => {
  await renderBuilder({ template: "weekly" });
  await pickCustomRange(new Date(2026, 0, 1), toDate);

  await pressButton("Run");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it.each([
  { text: "dana@example.com billing", message: "“billing” isn’t an email address." },
  { text: "dana@example.com ".repeat(21), message: "Enter at most 20 addresses." },
])("refuses the recipients with: $message", async ({ text, message }) => {
  await renderBuilder({ template: "weekly" });
  await fillField("Send to", text);

  await pressButton("Save report");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
