import { admitEmployee } from "../support/admitEmployee";
import { createAssignment } from "../support/assignments";
import { CAMERA_ALLOWED, setCameraImage, setCameraQrCode } from "../support/camera";
import { createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

const SAMPLE_PORTRAIT_WIDTH = 600;

test("check 3: security sees the portrait within 5 seconds of a scan, and granting shows the dock", async ({
  openApp,
}) => {
  const tenant = await createTenant();
  const { admin, employee, location, security } = tenant;
  await createAssignment(tenant, {
    kind: "dock",
    label: "Bay 2",
    startTime: "09:30",
    endTime: "11:00",
  });
  const adminPage = await openApp(admin, {
    path: `/settings/location-qr-code?locationId=${location.id}`,
  });
  await setCameraImage(await adminPage.getByRole("img", { name: /QR code/ }).screenshot());
  const securityPage = await openApp(security);
  await expect(securityPage.getByText("Connected")).toBeVisible();
  const employeePage = await openApp(employee, CAMERA_ALLOWED);

  const scanRequest = employeePage.waitForRequest("**/visits/scan");
  await employeePage.getByRole("button", { name: "Check in" }).click();
  await scanRequest;

  const portrait = securityPage.getByRole("img", { name: "Portrait of Marisol Vega" });
  await expect(portrait.filter({ visible: true })).toHaveJSProperty(
    "naturalWidth",
    SAMPLE_PORTRAIT_WIDTH,
    { timeout: 5000 },
  );
  await expect(employeePage.getByRole("button", { name: "Cancel request" })).toBeVisible();

  await securityPage.getByRole("button", { name: "Grant" }).click();

  await expect(employeePage.getByRole("heading", { name: "Entry granted" })).toBeVisible();
  await expect(employeePage.getByText("Bay 2").filter({ visible: true })).toBeVisible();
});

test("check 11: Check in without a connection says so and creates no visit", async ({
  openApp,
}) => {
  const { admin, employee, location } = await createTenant();
  await setCameraQrCode(location.qrToken);
  const page = await openApp(employee, CAMERA_ALLOWED);
  await expect(page.getByText("Cleared for today")).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Check in" }).click();

  await expect(page.getByText("No connection — try again")).toBeVisible();

  const refetch = page.waitForResponse("**/readiness*");
  await page.context().setOffline(false);
  await refetch;
  expect((await admin.api.get("/visits")).items).toEqual([]);
});

test("one button closes a visit at another location and checks in again", async ({ openApp }) => {
  const tenant = await createTenant();
  const { admin, employee, vendor } = tenant;
  const lobby = await admin.api.post("/locations", {
    name: "Lobby",
    lat: 40,
    lng: -74,
    radiusM: 100,
  });
  const [accessWindow] = (await admin.api.get(`/access-windows?vendorId=${vendor.id}`)).items;
  const { days, startTime, endTime, fromDate } = accessWindow;
  await admin.api.post("/access-windows", {
    locationId: lobby.id,
    vendorId: vendor.id,
    days,
    startTime,
    endTime,
    fromDate,
  });
  await admitEmployee(tenant, employee);
  await setCameraQrCode(lobby.qrToken);
  const page = await openApp(employee, CAMERA_ALLOWED);
  await page.getByRole("button", { name: "Scan another code" }).click();

  await page.getByRole("button", { name: "Close it and check in again" }).click();

  await expect(page.getByRole("button", { name: "Cancel request" })).toBeVisible();
  expect((await employee.api.get("/visits")).items).toMatchObject([
    { locationName: "Lobby", state: "requested" },
    { locationName: "Loading dock", state: "checked_out" },
  ]);
});
