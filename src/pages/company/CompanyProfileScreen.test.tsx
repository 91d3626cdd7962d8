import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildStaffMember } from "../../../dev/records/staff";
import { buildOwnVendor, buildVendorFacility } from "../../../dev/records/vendors";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { CompanyProfileScreen } from "./CompanyProfileScreen";

function renderProfile(vendorValues) {
  server.setResponse("getVendor", buildOwnVendor(vendorValues));
  server.setResponse(
    "listStaff",
    buildPage([buildStaffMember({ role: "vendor_admin", fullName: "Victor Lang" })]),
  );
  return renderScreen(CompanyProfileScreen, { role: "vendor_admin" });
}

it("lists the company's admins", async () => {
  await renderProfile();

  expect(await screen.findByText("Victor Lang")).toBeOnTheScreen();
});

it("shows why a facility suspended the company", async () => {
  await renderProfile({
    facilities: [buildVendorFacility({ status: "suspended", reason: "Unpaid damages" })],
  });

  expect(await screen.findByText("Unpaid damages")).toBeOnTheScreen();
});

it("offers to join the first facility", async () => {
  const { onNavigate } = await renderProfile({ facilities: [] });

  await pressButton(/Join a facility/);

  expect(onNavigate).toHaveBeenCalledWith("JoinFacility", undefined);
});

it("regenerates the employee invite code after a confirmation", async () => {
  await renderProfile();

  await pressButton("Replace this code");
  await pressButton("Replace code");

  expect((await waitForRequest("regenerateVendorInviteCode")).params).toEqual({ id: "vendor-1" });
});
