import { screen, waitFor } from "@testing-library/react-native";
import {
  buildDocumentSummary,
  buildExpiryWarning,
  buildVendorLock,
} from "../../../dev/records/approvals";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { enqueueCertificate } from "../../../dev/testing/uploads";
import { ExpiryWarnings } from "./ExpiryWarnings";

const PHOTO_ID = buildDocumentSummary({
  type: "photo_id",
  ownerType: "employee",
  ownerId: "employee-1",
  ownerName: "Marisol Vega",
});

function renderWarnings(role, { locks = [], warnings = [] }) {
  server.setResponse("getExpiryStatus", { locks, warnings });
  return renderScreen(ExpiryWarnings, { role });
}

it("warns the vendor admin 30 days ahead (acceptance check 6)", async () => {
  await renderWarnings("vendor_admin", { warnings: [buildExpiryWarning({ daysLeft: 30 })] });

  expect(await screen.findByText("General liability ends in 30 days")).toBeOnTheScreen();
});

it("gives the day after expiresOn as the day of the lockout", async () => {
  const warning = buildExpiryWarning({
    document: buildDocumentSummary({ expiresOn: "2027-01-15" }),
    lockoutFacilityNames: ["Harbor Tower"],
  });

  await renderWarnings("vendor_admin", { warnings: [warning] });

  expect(await screen.findByText("Harbor Tower locks you out on Jan 16.")).toBeOnTheScreen();
});

it("names an employee's document by its owner for the vendor admin", async () => {
  await renderWarnings("vendor_admin", {
    warnings: [buildExpiryWarning({ document: PHOTO_ID, daysLeft: 0 })],
  });

  expect(await screen.findByText("Marisol Vega: Photo ID ends today")).toBeOnTheScreen();
});

it("opens the upload form for an employee's own renewal", async () => {
  const { onNavigate } = await renderWarnings("employee", {
    warnings: [buildExpiryWarning({ document: PHOTO_ID })],
  });

  await pressButton("Upload renewal");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "employee",
    ownerId: "employee-1",
    type: "photo_id",
  });
});

it("offers no upload while a renewal awaits review", async () => {
  await renderWarnings("vendor_admin", {
    warnings: [buildExpiryWarning({ hasSubmittedRenewal: true })],
  });
  await screen.findByText("The renewal is waiting for review.");

  expect(screen.queryByRole("button", { name: "Upload renewal" })).not.toBeOnTheScreen();
});

it("shows further warnings on request", async () => {
  const warnings = ["a", "b", "c"].map((id) =>
    buildExpiryWarning({ document: buildDocumentSummary({ id }) }),
  );
  await renderWarnings("vendor_admin", { warnings });

  await pressButton("Show 2 more warnings");

  expect(screen.getAllByRole("button", { name: "Upload renewal" })).toHaveLength(3);
});

it.each(["vendor_admin", "employee"])(
  "shows a locked-out %s the lapsed document (acceptance check 5)",
  async (role) => {
    await renderWarnings(role, { locks: [buildVendorLock()] });

    expect(await screen.findByText("Locked out of Harbor Tower")).toBeOnTheScreen();
    expect(screen.getByText(/^General liability expired Jan 6/)).toBeOnTheScreen();
  },
);

it("offers an employee no upload of a company document", async () => {
  await renderWarnings("employee", { locks: [buildVendorLock()] });
  await screen.findByText("Locked out of Harbor Tower");

  expect(screen.queryByRole("button", { name: "Upload renewal" })).not.toBeOnTheScreen();
});

it("stops offering a renewal once one is queued", async () => {
  const { store } = await renderWarnings("vendor_admin", { warnings: [buildExpiryWarning()] });
  await screen.findByText("Upload renewal");

  await enqueueCertificate(store);

  await waitFor(() => expect(screen.queryByText("Upload renewal")).not.toBeOnTheScreen());
});
