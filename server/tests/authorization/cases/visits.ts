import { ROLES } from "../../../src/db/schema/memberships.js";
import { createVisit } from "../../support/fixtures/visits.js";

const foreignVisit = {
  visit: async (_own, foreign) => ({
    params: await createVisit(foreign.employee, foreign.location),
    body: { decision: "grant" },
  }),
};

export const cases = {
  "GET /visits": {
    roles: ROLES,
    foreignRequests: {
      employee: (_own, foreign) => ({ query: { employeeId: foreign.employee.id } }),
    },
  },
  "POST /visits": {
    roles: ["admin", "security"],
    foreignRequests: {
      location: (own, foreign) => ({
        body: { employeeId: own.employee.id, locationId: foreign.location.id },
      }),
      employee: (own, foreign) => ({
        body: { employeeId: foreign.employee.id, locationId: own.location.id },
      }),
    },
  },
  "POST /visits/scan": { roles: ["employee"] },
  "GET /visits/{id}": { roles: ROLES, foreignRequests: foreignVisit },
  "POST /visits/{id}/decision": { roles: ["admin", "security"], foreignRequests: foreignVisit },
  "POST /visits/{id}/ask-admin": { roles: ["security"], foreignRequests: foreignVisit },
  "POST /visits/{id}/cancel": { roles: ["employee"], foreignRequests: foreignVisit },
  "POST /visits/{id}/check-out": {
    roles: ["admin", "security", "employee"],
    foreignRequests: foreignVisit,
  },
};
