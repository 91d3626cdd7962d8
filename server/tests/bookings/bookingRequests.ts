import { createResource } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";

export async function createTenantWithElevator() {
  const tenant = await createTenant();
  const elevator = await createResource(tenant.location, { kind: "elevator", label: "Freight B" });
  return { ...tenant, elevator };
}

/** Books the tenant's elevator as its admin; by default January 11, 09:00 to 10:00. */
export function postBooking(
  { admin, elevator },
  { date = "2027-01-11", startTime = "09:00", endTime = "10:00", ...values } = {},
) {
  return admin.api.post("/bookings").send({
    resourceId: elevator.id,
    startLocal: `${date}T${startTime}`,
    endLocal: `${date}T${endTime}`,
    ...values,
  });
}
