import { screen } from "@testing-library/react-native";
import { buildAccessWindow } from "../../dev/records/accessWindows";
import { buildAccount, buildMembership } from "../../dev/records/account";
import { buildDocument } from "../../dev/records/documents";
import { buildEmployee } from "../../dev/records/employees";
import { buildFacility } from "../../dev/records/facilities";
import { buildNotification } from "../../dev/records/notifications";
import { buildOverview } from "../../dev/records/overview";
import { buildPage } from "../../dev/records/page";
import { buildSavedReport } from "../../dev/records/reports";
import { buildVendorSummary } from "../../dev/records/vendors";
import { buildOnSiteVisit } from "../../dev/records/visits";
import { pressControl } from "../../dev/testing/interactions";
import { renderApp, restartInAirplaneMode } from "../../dev/testing/renderApp";
import { server } from "../../dev/testing/server";
import { waitForRunningQueries } from "../../dev/testing/testStore";

beforeEach(() => {
  server.setResponse("getFacility", buildFacility({ warnDays: 45 }));
  server.setResponse("getOverview", buildOverview());
  server.setResponse(
    "listAccessWindows",
    buildPage([buildAccessWindow({ vendorName: "Northwind HVAC" })]),
  );
  server.setResponse("listDocuments", buildPage([buildDocument({ type: "other" })]));
  server.setResponse("listEmployees", buildPage([buildEmployee({ fullName: "Hana Sato" })]));
  server.setResponse("listNotifications", buildPage([buildNotification({ title: "ID approved" })]));
  server.setResponse("listReports", buildPage([buildSavedReport({ name: "Dock hours" })]));
  server.setResponse("listVendors", buildPage([buildVendorSummary({ name: "Apex Elevator" })]));
  server.setResponse(
    "listOnSiteVisits",
    buildPage([buildOnSiteVisit({ employeeName: "Tom Becker" })]),
  );
});

it.each([
  ["admin", "Vendors", "Apex Elevator"],
  ["admin", "Schedule", "Northwind HVAC"],
  ["admin", "Reports", "Dock hours"],
  ["admin", "Settings", "45 days"],
  ["security", "Live", "Tom Becker"],
  ["security", "Alerts", "ID approved"],
  ["vendor_admin", "People", "Hana Sato"],
  ["vendor_admin", "Documents", "Other document"],
  ["vendor_admin", "Alerts", "ID approved"],
  ["employee", "Documents", "Other document"],
  ["employee", "Alerts", "ID approved"],
])(
  "shows the %s's %s tab offline although it was never opened",
  async (role, tabName, expectedText) => {
    const { store } = await renderApp({
      account: buildAccount({ memberships: [buildMembership(role)] }),
    });
    await waitForRunningQueries(store);
    await restartInAirplaneMode();

    await pressControl("tab", tabName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
