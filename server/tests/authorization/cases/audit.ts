import { createVisit } from "../../support/fixtures/visits.js";

export const cases = {
  "GET /audit-events": { roles: ["admin"] },
  "GET /audit-events/csv": { roles: ["admin"] },
  "GET /visits/{id}/audit-events": {
    roles: ["admin", "security", "vendor_admin"],
    foreignRequests: {
      visit: async (_own, { employee, location }) => ({
        params: await createVisit(employee, location),
      }),
    },
  },
};
