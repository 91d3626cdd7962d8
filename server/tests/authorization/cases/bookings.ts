import { createResource } from "../../support/fixtures/facilities.js";
import { createBooking } from "../../support/fixtures/schedule.js";
import { createGroup } from "../../support/fixtures/vendors.js";

const foreignBooking = {
  booking: async (_own, foreign) => ({
    params: await createBooking(await createResource(foreign.location)),
  }),
};

async function buildRequest(own, values) {
  const dock = await createResource(own.location);
  return {
    params: await createBooking(dock),
    body: {
      resourceId: dock.id,
      startLocal: "2027-02-01T09:00",
      endLocal: "2027-02-01T10:00",
      ...values,
    },
  };
}

const foreignReferences = {
  resource: async (own, foreign) =>
    buildRequest(own, { resourceId: (await createResource(foreign.location)).id }),
  employee: (own, foreign) => buildRequest(own, { employeeId: foreign.employee.id }),
  group: async (own, foreign) =>
    buildRequest(own, { groupId: (await createGroup(foreign.vendor)).id }),
};

export const cases = {
  "GET /bookings": {
    roles: ["admin", "security", "vendor_admin", "employee"],
    foreignRequests: {
      location: (_own, foreign) => ({ query: { locationId: foreign.location.id } }),
    },
  },
  "POST /bookings": { roles: ["admin"], foreignRequests: foreignReferences },
  "GET /bookings/{id}": { roles: ["admin"], foreignRequests: foreignBooking },
  "PATCH /bookings/{id}": {
    roles: ["admin"],
    foreignRequests: { ...foreignBooking, ...foreignReferences },
  },
  "DELETE /bookings/{id}": { roles: ["admin"], foreignRequests: foreignBooking },
};
