import {
  createFacility,
  createLocation,
  createSecurityOfficer,
  createTenant,
} from "../support/tenant";
import { expect, test } from "../support/test";

async function holdElevator(page, { startTime, endTime }) {
  await page.getByRole("button", { name: "Book Freight B at 8:00 AM" }).click();
  await page.getByLabel("Start time").fill(startTime);
  await page.getByLabel("End time").fill(endTime);
  await page.getByRole("radio", { name: "Facility hold" }).click();
  await page.getByRole("button", { name: "Save" }).click();
}

async function createOfficer() {
  const { admin } = await createFacility();
  return createSecurityOfficer(admin);
}

test("check 8: a second booking of one elevator is rejected with an overlap message", async ({
  openApp,
}) => {
  const { admin } = await createFacility();
  const location = await createLocation(admin);
  await admin.api.post("/resources", {
    locationId: location.id,
    kind: "elevator",
    label: "Freight B",
  });
  const page = await openApp(admin, { path: "/schedule" });
  await page.getByRole("radio", { name: "Docks & elevators" }).click();
  await holdElevator(page, { startTime: "09:00", endTime: "10:00" });
  await expect(page.getByRole("button", { name: "Freight B · Held" })).toBeVisible();

  await holdElevator(page, { startTime: "09:30", endTime: "11:00" });

  await expect(page.getByText(/overlaps another booking.*9:00\s–\s10:00\sAM/)).toBeVisible();
});

test("check 10: security has no Schedule tab", async ({ openApp }) => {
  const page = await openApp(await createOfficer());

  await expect(page.getByRole("tab", { name: "Live" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Schedule" })).toHaveCount(0);
});

test("check 10: the schedule's URLs open the desk for security", async ({ openApp }) => {
  const page = await openApp(await createOfficer());

  for (const path of ["/schedule", "/desk/access-window-editor", "/desk/booking-editor"]) {
    await page.goto(path);
    await expect(page.getByRole("heading").first()).toHaveText("Security desk");
  }
});

test("check 10: the API refuses a schedule change by security", async () => {
  const security = await createOfficer();

  await expect(security.api.post("/access-windows", {})).rejects.toThrow("returned 403");
  await expect(security.api.post("/bookings", {})).rejects.toThrow("returned 403");
});

test("an admin adds overnight hours for a vendor", async ({ openApp }) => {
  const { admin } = await createTenant();
  const page = await openApp(admin, { path: "/schedule" });

  await page.getByRole("button", { name: "Add hours for Brightline Cleaning" }).click();
  await page.getByLabel("Start time").fill("22:00");
  await page.getByLabel("End time").fill("06:00");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: /10:00\sPM – 6:00\sAM.*Overnight/ })).toBeVisible();
});
