import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildVendorSummary } from "../../../dev/records/vendors";
import { fillField, pressButton, pressControl } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VendorsScreen } from "./VendorsScreen";

const VENDORS = [
  buildVendorSummary({ id: "vendor-1", name: "Apex Elevator", status: "locked" }),
  buildVendorSummary({ id: "vendor-2", name: "Brightline Cleaning", status: "approved" }),
];

function renderVendors(vendors = VENDORS) {
  server.setResponse("listVendors", buildPage(vendors));
  server.setResponse("getReviewCounts", { pendingCount: 5, expiringCount: 0 });
  return renderScreen(VendorsScreen, { role: "admin" });
}

it("finds a vendor despite a misspelling", async () => {
  await renderVendors();

  await fillField("Search vendors", "elevater");

  expect(screen.getByText("Apex Elevator")).toBeOnTheScreen();
  expect(screen.queryByText("Brightline Cleaning")).not.toBeOnTheScreen();
});

it("filters by status", async () => {
  await renderVendors();

  await pressControl("radio", "Active");

  expect(screen.getByText("Brightline Cleaning")).toBeOnTheScreen();
  expect(screen.queryByText("Apex Elevator")).not.toBeOnTheScreen();
});

it("says when a search matches nothing", async () => {
  await renderVendors();

  await fillField("Search vendors", "plumbing");

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

it("mounts only the visible rows of 2,000 vendors", async () => {
  await renderVendors(
    Array.from({ length: 2000 }, (_value, index) => buildVendorSummary({ id: String(index) })),
  );

  const rows = await screen.findAllByText("Brightline Cleaning");

  expect(rows.length).toBeLessThan(50);
});

it("opens the review queue", async () => {
  const { onNavigate } = await renderVendors();

  await pressButton(/5 requests to review/);

  expect(onNavigate).toHaveBeenCalledWith("ReviewQueue", undefined);
});

it("opens the invite code from the empty state", async () => {
  const { onNavigate } = await renderVendors([]);
  await screen.findByText("No vendors yet");

  await pressButton("Invite a vendor");

  expect(onNavigate).toHaveBeenCalledWith("InviteVendor", undefined);
});
