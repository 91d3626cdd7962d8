import { screen } from "@testing-library/react-native";
import {
  buildDocument,
  buildFacilityRequirements,
  buildOwnerRequirements,
  buildRequirement,
} from "../../../dev/records/documents";
import { buildPage } from "../../../dev/records/page";
import { buildReadinessTotal } from "../../../dev/records/readiness";
import { buildOwnVendor, buildVendorFacility } from "../../../dev/records/vendors";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VendorHomeScreen } from "./VendorHomeScreen";

function renderHome({ vendor = {}, totals = [buildReadinessTotal()], documents = [] } = {}) {
  server.setResponse("getVendor", buildOwnVendor(vendor));
  server.setResponse("listReadinessTotals", buildPage(totals));
  server.setResponse("listDocuments", buildPage(documents));
  server.setResponse("getExpiryStatus", { locks: [], warnings: [] });
  return renderScreen(VendorHomeScreen, { role: "vendor_admin" });
}

it("opens a facility's readiness from its ring", async () => {
  const { onNavigate } = await renderHome({
    totals: [
      buildReadinessTotal({ facilityId: "facility-1", clearedCount: 22, employeeCount: 24 }),
    ],
  });

  await pressButton(/22\/24/);

  expect(onNavigate).toHaveBeenCalledWith("Readiness", { facilityId: "facility-1" });
});

it("does not count a day off as needing attention", async () => {
  await renderHome({
    totals: [buildReadinessTotal({ employeeCount: 6, clearedCount: 1, unscheduledCount: 3 })],
  });

  expect(await screen.findByText("2 need attention")).toBeOnTheScreen();
});

it("shows why a facility suspended the company", async () => {
  const facilities = [buildVendorFacility({ status: "suspended", reason: "Contract ended" })];

  await renderHome({ vendor: { facilities } });

  expect(await screen.findByText("Contract ended")).toBeOnTheScreen();
});

it("shows the employee invite code", async () => {
  await renderHome({ vendor: { inviteCode: "K7QM42XD" } });

  expect(await screen.findByText("K7QM-42XD")).toBeOnTheScreen();
});

it("guides a new vendor to join a facility", async () => {
  const { onNavigate } = await renderHome({
    vendor: { facilities: [], employeeCount: 0 },
    totals: [],
  });

  await pressButton(/Join a facility/);

  expect(onNavigate).toHaveBeenCalledWith("JoinFacility", undefined);
});

it("hides the first-run steps once someone is cleared", async () => {
  await renderHome({ totals: [buildReadinessTotal({ clearedCount: 1 })] });
  await screen.findByText("Who can get in today");

  expect(screen.queryByText("Set up your company")).not.toBeOnTheScreen();
});

it("offers to share the certificate that a facility is waiting for", async () => {
  const requirements = [buildRequirement({ shareableDocumentId: "document-1" })];
  const facilities = [buildFacilityRequirements({ requirements })];
  server.setResponse("getDocumentRequirements", buildOwnerRequirements({ facilities }));

  await renderHome({ documents: [buildDocument()] });

  expect(await screen.findByText("On file, but not shared here yet")).toBeOnTheScreen();
});
