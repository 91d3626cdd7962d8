/** Books a new dock or elevator for the tenant's employee, on the facility's current date. */
export async function createAssignment(
  { admin, employee, facility, location },
  { kind, label, startTime, endTime },
) {
  const today = new Date().toLocaleDateString("en-CA", { timeZone: facility.timezone });
  const resource = await admin.api.post("/resources", { locationId: location.id, kind, label });
  await admin.api.post("/bookings", {
    resourceId: resource.id,
    employeeId: employee.id,
    startLocal: `${today}T${startTime}`,
    endLocal: `${today}T${endTime}`,
  });
}
