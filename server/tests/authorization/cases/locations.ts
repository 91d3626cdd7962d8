import { createResource } from "../../support/fixtures/facilities.js";

const foreignLocation = { location: (_own, foreign) => ({ params: foreign.location }) };

export const cases = {
  "GET /locations": { roles: ["admin", "security"] },
  "POST /locations": { roles: ["admin"] },
  "GET /locations/{id}": { roles: ["admin", "security"], foreignRequests: foreignLocation },
  "PATCH /locations/{id}": { roles: ["admin"], foreignRequests: foreignLocation },
  "POST /locations/{id}/regenerate-qr-token": {
    roles: ["admin"],
    foreignRequests: foreignLocation,
  },
  "POST /resources": {
    roles: ["admin"],
    foreignRequests: {
      location: (_own, foreign) => ({
        body: { locationId: foreign.location.id, kind: "dock", label: "Bay 1" },
      }),
    },
  },
  "PATCH /resources/{id}": {
    roles: ["admin"],
    foreignRequests: {
      resource: async (_own, foreign) => ({ params: await createResource(foreign.location) }),
    },
  },
  "GET /map-settings": { roles: ["admin"] },
};
