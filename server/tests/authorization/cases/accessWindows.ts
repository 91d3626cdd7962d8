import { buildAccessWindowBody } from "../../support/fixtures/schedule.js";
import { createGroup } from "../../support/fixtures/vendors.js";

const foreignWindow = { accessWindow: (_own, foreign) => ({ params: foreign.accessWindow }) };

/** One request serves the single, batch and update routes; each ignores the fields of the others. */
function buildRequest(own, values) {
  const body = buildAccessWindowBody(own, values);
  return { params: own.accessWindow, body: { ...body, locationIds: [body.locationId] } };
}

const foreignReferences = {
  location: (own, foreign) => buildRequest(own, { locationId: foreign.location.id }),
  vendor: (own, foreign) => buildRequest(own, { vendorId: foreign.vendor.id }),
  group: async (own, foreign) =>
    buildRequest(own, { groupId: (await createGroup(foreign.vendor)).id }),
};

export const cases = {
  "GET /access-windows": {
    roles: ["admin", "vendor_admin", "employee"],
    foreignRequests: {
      vendor: (_own, foreign) => ({ query: { vendorId: foreign.vendor.id } }),
      location: (_own, foreign) => ({ query: { locationId: foreign.location.id } }),
    },
  },
  "POST /access-windows": { roles: ["admin"], foreignRequests: foreignReferences },
  "POST /access-windows/batch": { roles: ["admin"], foreignRequests: foreignReferences },
  "GET /access-windows/{id}": { roles: ["admin"], foreignRequests: foreignWindow },
  "PATCH /access-windows/{id}": {
    roles: ["admin"],
    foreignRequests: { ...foreignWindow, ...foreignReferences },
  },
  "DELETE /access-windows/{id}": { roles: ["admin"], foreignRequests: foreignWindow },
};
