import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { buildReportResult, buildSavedReport } from "../../../../dev/records/reports";
import {
  fillField,
  pressButton,
  pressControl,
  setCurrentTime,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { ReportResultScreen } from "./ReportResultScreen";

jest.mock("expo-print");
jest.mock("expo-sharing");

async function renderResult(resultValues, reportValues) {
  server.setResponse("getReport", buildSavedReport(reportValues));
  server.setResponse("runReport", buildReportResult(resultValues));
  await renderScreen(ReportResultScreen, { role: "admin", params: { reportId: "report-1" } });
  await screen.findByText("Jan 4 – Jan 10, 2027");
}

async function showPreviousWeek() {
  server.setResponse(
    "runReport",
    buildReportResult({ fromDate: "2026-12-28", toDate: "2027-01-03" }),
  );
  await pressButton("Previous period");
  await screen.findByText("Dec 28, 2026 – Jan 3, 2027");
}

it("rounds the total hours to two decimals", async () => {
  await renderResult({ totals: { hours: 412.499, visitCount: 86, vendorCount: 11 } });

  expect(screen.getByText("412.50")).toBeOnTheScreen();
});

it("charts the hours by day", async () => {
  await renderResult();

  expect(screen.getByLabelText("Hours by day. Mon: 7.95")).toBeOnTheScreen();
});

async function renderSevenVendorChart() {
  const hoursByVendor = [7, 6, 5, 4, 3.5, 2, 1].map((hours) => ({
    vendorId: `vendor-${hours}`,
    vendorName: `Vendor ${hours}`,
    hours,
    visitCount: 1,
  }));
  await renderResult({ hoursByVendor });
  await pressControl("radio", "By vendor");
}

it("sums the vendors after the first four into one slice", async () => {
  await renderSevenVendorChart();

  expect(await screen.findByText("Other vendors")).toBeOnTheScreen();
  expect(screen.getByText("6.50")).toBeOnTheScreen();
});

it("lists the total of a vendor that the chart has no room for", async () => {
  await renderSevenVendorChart();

  await pressButton("See every vendor’s total");

  expect(await screen.findByText("Vendor 1")).toBeOnTheScreen();
});

it("shows a column that does not fit below the row, with its header", async () => {
  const columns = ["employee", "vendor", "group", "location"].map((key) => ({ key, header: key }));

  await renderResult({
    columns: [...columns, { key: "dock", header: "Dock" }],
    items: [{ id: "visit-1", cells: ["Marisol Vega", "Brightline", null, "Lobby", "Bay 2"] }],
  });

  expect(await screen.findByText("Dock: Bay 2")).toBeOnTheScreen();
});

it("requests the next page at the end of the table", async () => {
  await renderResult({ nextCursor: "page-2" });
  server.setPending("runReport");

  fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");

  await waitFor(() => expect(server.listRequests("runReport").at(-1).query.cursor).toBe("page-2"));
});

it("keeps the vendor chart after a change of period", async () => {
  await renderResult();
  await pressControl("radio", "By vendor");

  await showPreviousWeek();

  expect(screen.getByRole("radio", { name: "By vendor" })).toBeChecked();
});

it("returns to the current period when the builder opens", async () => {
  await renderResult();
  await showPreviousWeek();
  server.setResponse("runReport", buildReportResult());

  await pressButton("Edit report");

  expect(await screen.findByText("Jan 4 – Jan 10, 2027")).toBeOnTheScreen();
});

it("offers no period after the current one", async () => {
  setCurrentTime("2027-01-10T15:00Z");

  await renderResult();

  expect(screen.getByRole("button", { name: "Next period" })).toBeDisabled();
});

it("steps back from a period that failed to load", async () => {
  await renderResult();
  server.setReachable(false);
  await pressButton("Previous period");
  await screen.findByText("This didn’t load");

  await pressButton("Next period");

  expect(await screen.findByText("Marisol Vega")).toBeOnTheScreen();
});

it("shares the CSV of the period on screen", async () => {
  server.setResponse("exportReportCsv", "Employee");
  await renderResult();
  await showPreviousWeek();

  await pressButton("CSV");

  expect((await waitForRequest("exportReportCsv")).query).toEqual({ periodOffset: "-1" });
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/Weekly-hours-2026-12-28\.csv$/),
      { mimeType: "text/csv" },
    ),
  );
});

it("prints the server's layout", async () => {
  server.setResponse("printReport", "<h1>Weekly hours</h1>");
  await renderResult();

  await pressButton("Print");

  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: "<h1>Weekly hours</h1>" }),
    ),
  );
});

it("shares the server's layout as a PDF named after the report and its period", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "output.pdf");
    file.write(html);
    return { uri: file.uri };
  });
  server.setResponse("printReport", "<h1>Weekly hours</h1>");
  await renderResult();

  await pressButton("PDF");

  const expectedFile = new File(Paths.cache, "Weekly-hours-2027-01-04.pdf");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expectedFile.uri,
      expect.objectContaining({ mimeType: "application/pdf" }),
    ),
  );
  expect(expectedFile.textSync()).toBe("<h1>Weekly hours</h1>");
});

it("names the limit when the report is too long to print", async () => {
  server.setError("printReport", 409, {
    code: "report_too_long_to_print",
    details: { maxRowCount: 5000 },
  });
  await renderResult();

  await pressButton("Print");

  expect(await screen.findByText(/holds at most 5000 visits/)).toBeOnTheScreen();
});

it("emails the period on screen", async () => {
  server.setResponse("emailReport");
  await renderResult();
  await showPreviousWeek();
  await pressButton("Email");
  await fillField("Send to", "billing@example.com");

  await pressButton("Send");

  expect(await waitForRequest("emailReport")).toMatchObject({
    query: { periodOffset: "-1" },
    body: { recipients: ["billing@example.com"] },
  });
});

it("names the recipient whose delivery failed", async () => {
  await renderResult(
    {},
    { lastFailedAt: "2027-01-04T11:00:00Z", failedRecipients: ["billing@example.com"] },
  );

  expect(await screen.findByText(/hasn’t reached billing@example.com/)).toBeOnTheScreen();
});
