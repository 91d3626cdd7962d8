import { screen } from "@testing-library/react-native";
import { buildExpiringDocument, buildVendorLock } from "../../../dev/records/approvals";
import { buildEmployee } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import { buildVendorReadiness } from "../../../dev/records/readiness";
import { buildVendor } from "../../../dev/records/vendors";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VendorDetailScreen } from "./VendorDetailScreen";

const MISSING_INSURANCE = { code: "document_missing", documentType: "general_liability" };

function renderDetail({ vendor, readiness, expiringDocuments = [] } = {}) {
  server.setResponse("getVendor", buildVendor(vendor));
  server.setResponse("getVendorReadiness", buildVendorReadiness(readiness));
  server.setResponse("listDocuments", buildPage([]));
  server.setResponse("listEmployees", buildPage([buildEmployee()]));
  server.setResponse("listExpiringDocuments", buildPage(expiringDocuments));
  server.setResponse("decideVendorAccess", buildVendor());
  return renderScreen(VendorDetailScreen, { role: "admin", params: { vendorId: "vendor-1" } });
}

it("shows the admin what caused a lock and what lifts it (acceptance check 5)", async () => {
  await renderDetail({
    vendor: { status: "locked", lock: buildVendorLock({ hasSubmittedRenewal: true }) },
  });

  expect(
    await screen.findByText(
      "General liability expired Jan 6. Approve the renewal to lift the lock.",
    ),
  ).toBeOnTheScreen();
});

it("does not offer approval as the next step while a required document is missing", async () => {
  await renderDetail({
    vendor: { status: "pending" },
    readiness: { failures: [MISSING_INSURANCE] },
  });
  await screen.findByText("Paperwork comes first");

  expect(screen.queryByRole("button", { name: "Approve vendor" })).not.toBeOnTheScreen();
});

it.each([
  ["pending", "Approve vendor"],
  ["suspended", "Reinstate vendor"],
])("approves a %s vendor with %s", async (status, label) => {
  await renderDetail({ vendor: { status } });

  await pressButton(label);

  expect(await waitForRequest("decideVendorAccess")).toMatchObject({
    body: { status: "approved" },
  });
});

it("offers access hours to an approved vendor that has none", async () => {
  const { onNavigate } = await renderDetail({ readiness: { hasAccessHours: false } });

  await pressButton("Add access hours");

  expect(onNavigate).toHaveBeenCalledWith("AccessWindowEditor", { vendorId: "vendor-1" });
});

it.each([
  ["Suspend access", "suspended"],
  ["Deny access", "denied"],
])("sends the reason with %s", async (label, status) => {
  await renderDetail();
  await pressButton("More actions");
  await pressButton(label);

  await fillField("Reason", "Unpaid damages");
  await pressButton(label);

  expect(await waitForRequest("decideVendorAccess")).toMatchObject({
    body: { status, reason: "Unpaid damages" },
  });
});

it("opens the review of an employee whose entry is blocked", async () => {
  const blockedEmployees = [
    {
      employeeId: "employee-2",
      employeeName: "Lena Park",
      portraitId: null,
      failures: [{ code: "employee_not_approved" }],
    },
  ];
  const { onNavigate } = await renderDetail({ readiness: { employeeCount: 2, blockedEmployees } });

  await pressButton(/Lena Park/);

  expect(onNavigate).toHaveBeenCalledWith("EmployeeReview", {
    employeeId: "employee-2",
    afterDecision: "back",
  });
});

it("marks an employee whose ID expires soon", async () => {
  await renderDetail({
    expiringDocuments: [
      buildExpiringDocument({ type: "photo_id", ownerId: "employee-1", daysLeft: 7 }),
    ],
  });

  expect(await screen.findByText("ID: 7 days")).toBeOnTheScreen();
});

it("opens the full list of employees", async () => {
  const { onNavigate } = await renderDetail({ vendor: { employeeCount: 14 } });

  await pressButton("See all 14");

  expect(onNavigate).toHaveBeenCalledWith("VendorEmployees", { vendorId: "vendor-1" });
});
