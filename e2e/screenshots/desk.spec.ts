import { pressButton, pressButtons } from "../support/buttons";
import { defineScenes } from "../support/defineScenes";
import { createNewAdmin } from "../support/newUsers";
import { approveEmployee, createEmployee, createTenant } from "../support/tenant";

const HOUR_MS = 60 * 60 * 1000;
const LOCATION_CENTER = { lat: 40, lng: -74 };

/** `YYYY-MM-DDTHH:00` in facility time. */
function getLocalHour(hourOffset: number) {
  const text = new Date(Date.now() + hourOffset * HOUR_MS).toLocaleString("sv-SE", {
    timeZone: "America/New_York",
  });
  return `${text.slice(0, 10)}T${text.slice(11, 13)}:00`;
}

async function bookResource({ admin, employee, location }, resourceValues, hourOffset) {
  const resource = await admin.api.post("/resources", {
    locationId: location.id,
    ...resourceValues,
  });
  await admin.api.post("/bookings", {
    resourceId: resource.id,
    employeeId: employee.id,
    startLocal: getLocalHour(hourOffset),
    endLocal: getLocalHour(hourOffset + 2),
  });
}

function scanLocation(employee, { qrToken }) {
  return employee.api.post("/visits/scan", { qrToken, position: LOCATION_CENTER });
}

/** Two requests at the loading dock, and an alarm in a lobby whose hours start later. */
async function createBusyDesk() {
  const tenant = await createTenant({
    accessWindow: { startTime: getLocalHour(-2).slice(11), endTime: getLocalHour(6).slice(11) },
  });
  const { admin, security, vendor, location, employee: marisol } = tenant;
  const tom = await createEmployee(vendor, "Tom Becker");
  const andre = await createEmployee(vendor, "Andre Cole");
  for (const employee of [tom, andre]) await approveEmployee(tenant, employee, employee.fullName);
  await bookResource(tenant, { kind: "dock", label: "Bay 2" }, 1);
  await bookResource(tenant, { kind: "elevator", label: "Freight B" }, 2);

  const lobby = await admin.api.post("/locations", { name: "Lobby", ...LOCATION_CENTER });
  await admin.api.post("/access-windows", {
    locationId: lobby.id,
    vendorId: vendor.id,
    days: [1, 2, 3, 4, 5],
    startTime: getLocalHour(5).slice(11),
    endTime: getLocalHour(16).slice(11),
    fromDate: "2020-01-01",
  });
  await admin.api.post("/access-overrides", {
    employeeId: tom.id,
    locationId: lobby.id,
    startLocal: getLocalHour(18),
    durationHours: 4,
    reason: "Carpet cleaning",
  });

  const pastVisit = await scanLocation(marisol, location);
  await security.api.post(`/visits/${pastVisit.id}/decision`, { decision: "grant" });
  await security.api.post(`/visits/${pastVisit.id}/check-out`);
  await scanLocation(marisol, location);
  await scanLocation(tom, location);
  return { ...tenant, alarm: await scanLocation(andre, lobby) };
}

let busyDesk;

function selectBusyDeskUser(role: string) {
  return async () => {
    busyDesk ??= await createBusyDesk();
    return busyDesk[role];
  };
}

defineScenes("desk", [
  { name: "empty", user: "security", path: "/desk", isMain: true },
  {
    name: "request",
    user: selectBusyDeskUser("security"),
    path: "/desk",
    hasQuery: true,
    isMain: true,
  },
  {
    name: "request-upright-tablet",
    user: selectBusyDeskUser("security"),
    path: "/desk",
    contextOptions: { viewport: { width: 820, height: 1180 } },
  },
  {
    name: "alarm",
    user: selectBusyDeskUser("security"),
    path: async () => `/desk?visitId=${busyDesk.alarm.id}`,
    isMain: true,
  },
  {
    name: "alarm-admin",
    user: selectBusyDeskUser("admin"),
    path: async () => `/live/desk?visitId=${busyDesk.alarm.id}`,
  },
  {
    name: "deny-sheet",
    user: selectBusyDeskUser("security"),
    path: "/desk",
    prepare: pressButtons("Deny"),
  },
  {
    name: "deny-sheet-invalid",
    user: selectBusyDeskUser("security"),
    path: "/desk",
    prepare: async (page) => {
      await pressButton(page, "Deny");
      await page.getByRole("radio", { name: "Another reason" }).click();
      await pressButton(page, "Deny entry");
    },
  },
  { name: "by-name", user: "security", path: "/desk/check-in-by-name", hasQuery: true },
  { name: "by-name-empty", user: createNewAdmin, path: "/live/check-in-by-name" },
  {
    name: "by-name-sheet",
    user: "security",
    path: "/desk/check-in-by-name",
    prepare: pressButtons(/Aisha Bello/),
  },
  {
    name: "override",
    user: selectBusyDeskUser("admin"),
    path: async () => {
      const { employeeId, locationId } = busyDesk.alarm;
      return `/live/access-override-editor?employeeId=${employeeId}&locationId=${locationId}`;
    },
    hasQuery: true,
  },
  {
    name: "override-later",
    user: selectBusyDeskUser("admin"),
    path: "/live/access-override-editor",
    prepare: async (page) => {
      await page.getByRole("radio", { name: "Later" }).click();
      await page.getByText("Carpet cleaning").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "override-revoke-sheet",
    user: selectBusyDeskUser("admin"),
    path: "/live/access-override-editor",
    prepare: pressButtons("Revoke access for Tom Becker"),
  },
]);
