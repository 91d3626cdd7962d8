import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildSavedReport } from "../../../dev/records/reports";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { ReportsScreen } from "./ReportsScreen";

function renderReports(reports) {
  server.setResponse("listReports", buildPage(reports));
  return renderScreen(ReportsScreen, { role: "admin" });
}

it("shows a report's period and filters", async () => {
  const filterSummary = { vendorNames: [], locationNames: ["Lobby"], outcomes: ["denied"] };

  await renderReports([buildSavedReport({ filterSummary })]);

  expect(await screen.findByText("Weekly · Lobby · Outcome: Denied")).toBeOnTheScreen();
});

it.each([
  { field: "nextRunAt", text: "Next email Jan 11, 9:00 PM" },
  { field: "lastDeliveredAt", text: "Sent Jan 11" },
  { field: "lastFailedAt", text: "Failed Jan 11" },
])("shows $field in facility time", async ({ field, text }) => {
  await renderReports([buildSavedReport({ [field]: "2027-01-12T02:00:00Z" })]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  { name: /On site now/, template: "realtime" },
  { name: /Weekly hours/, template: "weekly" },
  { name: /Monthly hours/, template: "monthly" },
])("offers the $template template in the empty state", async ({ name, template }) => {
  const { onNavigate } = await renderReports([]);

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith("ReportBuilder", { template });
});

it.each([
  { action: "Edit", params: { reportId: "report-1" } },
  { action: "Duplicate", params: { copiedReportId: "report-1" } },
])("opens the builder on $action", async ({ action, params }) => {
  const { onNavigate } = await renderReports([buildSavedReport()]);
  await pressButton("Actions for Weekly hours");

  await pressButton(action);

  expect(onNavigate).toHaveBeenCalledWith("ReportBuilder", params);
});

it("deletes the chosen report after a confirmation", async () => {
  server.setResponse("deleteReport");
  await renderReports([buildSavedReport(), buildSavedReport({ id: "report-2", name: "Lobby" })]);
  await pressButton("Actions for Lobby");
  await pressButton("Delete");

  await pressButton("Delete report");

  expect((await waitForRequest("deleteReport")).params).toEqual({ id: "report-2" });
});
