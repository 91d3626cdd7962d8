import { createGrantedVisit } from "../../support/fixtures/visits.js";

function buildEmployeeCase(body) {
  return {
    roles: ["employee"],
    foreignRequests: {
      visit: async (_own, foreign) => ({
        params: await createGrantedVisit(foreign.employee, foreign.location),
        body,
      }),
    },
  };
}

export const cases = {
  "POST /visits/{id}/position": buildEmployeeCase({ lat: 40, lng: -74 }),
  "PUT /visits/{id}/auto-check-out": buildEmployeeCase({ isEnabled: true }),
};
