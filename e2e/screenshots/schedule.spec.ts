import { pressButton, pressButtons } from "../support/buttons";
import { createAdminWithLocation } from "../support/createAdminWithLocation";
import { defineScenes } from "../support/defineScenes";
import { createTenant } from "../support/tenant";

const TODAY = new Date().toLocaleDateString("en-CA", { timeZone: "America/New_York" });

function openBookings(page) {
  return page.getByRole("radio", { name: "Docks & elevators" }).click();
}

async function openBooking(page) {
  await openBookings(page);
  await pressButton(page, /^Bay 2 · Brightline Cleaning/);
}

async function createAdminWithManyDocks() {
  const { admin, location, employee } = await createTenant();
  for (const dockNumber of [1, 2, 3, 4, 5, 6]) {
    const dock = await admin.api.post("/resources", {
      locationId: location.id,
      kind: "dock",
      label: `North bay ${dockNumber}`,
    });
    await admin.api.post("/bookings", {
      resourceId: dock.id,
      employeeId: dockNumber === 3 ? null : employee.id,
      startLocal: `${TODAY}T10:${60 - dockNumber * 5}`,
      endLocal: `${TODAY}T${10 + dockNumber}:10`,
    });
  }
  return admin;
}

/** Moves the page's clock into the working day, so that the timeline shows its current-time line. */
async function openMorningBookings(page) {
  await page.clock.setSystemTime(`${TODAY}T14:41:00Z`);
  await openBookings(page);
}

async function buildOvernightEditorPath(admin) {
  const { items } = await admin.api.get("/access-windows");
  const { id } = items.find(({ startTime }) => startTime === "22:00");
  return `/schedule/access-window-editor?accessWindowId=${id}`;
}

async function buildBookingEditorPath(admin) {
  const { items } = await admin.api.get("/bookings");
  return `/schedule/booking-editor?bookingId=${items[0].id}`;
}

const schedule = { user: "admin", path: "/schedule" };

defineScenes("schedule", [
  { ...schedule, name: "hours", hasQuery: true, isMain: true },
  { ...schedule, name: "hours-empty", user: createAdminWithLocation },
  {
    ...schedule,
    name: "hours-vendor-sheet",
    prepare: pressButtons("Find a vendor"),
  },
  {
    ...schedule,
    name: "hours-editor-invalid",
    path: "/schedule/access-window-editor",
    prepare: pressButtons("Save"),
  },
  {
    ...schedule,
    name: "hours-editor",
    path: buildOvernightEditorPath,
    hasQuery: true,
    isMain: true,
  },
  {
    ...schedule,
    name: "hours-delete-sheet",
    path: buildOvernightEditorPath,
    prepare: pressButtons("Delete"),
  },
  { ...schedule, name: "timeline", prepare: openMorningBookings, hasQuery: true, isMain: true },
  {
    ...schedule,
    name: "timeline-many",
    user: createAdminWithManyDocks,
    prepare: async (page) => {
      await openMorningBookings(page);
      await page.getByRole("button", { name: "North bay 2 · Brightline" }).hover();
      await page.mouse.wheel(100, 0);
    },
  },
  { ...schedule, name: "timeline-empty", user: createAdminWithLocation, prepare: openBookings },
  {
    ...schedule,
    name: "timeline-free-day",
    prepare: async (page) => {
      await openBookings(page);
      await pressButton(page, "Next week");
    },
  },
  {
    ...schedule,
    name: "timeline-location-sheet",
    prepare: async (page) => {
      await openBookings(page);
      await pressButton(page, "Choose a location");
    },
  },
  {
    ...schedule,
    name: "booking-editor",
    path: buildBookingEditorPath,
    hasQuery: true,
    isMain: true,
  },
  {
    ...schedule,
    name: "booking-resource-sheet",
    path: buildBookingEditorPath,
    prepare: pressButtons(/^Dock or elevator/),
  },
  {
    ...schedule,
    name: "booking-employee-sheet",
    path: buildBookingEditorPath,
    prepare: pressButtons(/^Employee/),
  },
  {
    ...schedule,
    name: "booking-overlap",
    prepare: async (page) => {
      await openBooking(page);
      await page.getByLabel("End time").fill("14:00");
      await pressButton(page, "Save");
      await page.getByText("overlaps another booking").waitFor();
    },
  },
  {
    ...schedule,
    name: "booking-delete-sheet",
    path: buildBookingEditorPath,
    prepare: pressButtons("Delete"),
  },
]);
