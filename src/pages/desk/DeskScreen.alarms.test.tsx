import { screen } from "@testing-library/react-native";
import { buildAlarmVisit } from "../../../dev/records/visits";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { ANDRE_ALARM, renderDesk } from "../../../dev/testing/renderDesk";

it("shows the failure and offers no Grant", async () => {
  await renderDesk([ANDRE_ALARM]);

  expect(screen.getByText("Allowed Mon – Fri, 7 AM – 6 PM")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Grant" })).toBeNull();
});

it("shows a locked vendor's expired document and offers no Grant (acceptance check 5)", async () => {
  const expiredInsurance = {
    code: "document_expired",
    ownerType: "vendor",
    documentType: "general_liability",
  };

  await renderDesk([
    buildAlarmVisit({ credentials: [], failures: [{ code: "vendor_locked" }, expiredInsurance] }),
  ]);

  expect(screen.getByText("Company locked out")).toBeOnTheScreen();
  expect(screen.getByText("General liability expired")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Grant" })).toBeNull();
});

it("lets security ask the admins", async () => {
  await renderDesk([ANDRE_ALARM]);

  await pressButton("Ask admin");

  expect((await waitForRequest("askAdmin")).params).toEqual({ id: ANDRE_ALARM.id });
});

it("lets an admin allow that employee once", async () => {
  const { onNavigate } = await renderDesk([ANDRE_ALARM], { role: "admin" });

  await pressButton("Allow once");

  expect(onNavigate).toHaveBeenCalledWith("AccessOverrideEditor", {
    employeeId: "employee-3",
    locationId: "location-1",
  });
});

it("leads an admin to the vendor when the hours are not the problem", async () => {
  const alarm = buildAlarmVisit({ failures: [{ code: "vendor_locked" }] });
  const { onNavigate } = await renderDesk([alarm], { role: "admin" });

  await pressButton("Open vendor");

  expect(onNavigate).toHaveBeenCalledWith("VendorDetail", { vendorId: "vendor-1" });
});
