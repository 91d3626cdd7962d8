import { buildOverrideInput } from "../../support/fixtures/visits.js";

export const cases = {
  "GET /access-overrides": { roles: ["admin"] },
  "POST /access-overrides": {
    roles: ["admin"],
    foreignRequests: {
      location: (own, foreign) => ({ body: buildOverrideInput(own.employee, foreign.location) }),
      employee: (own, foreign) => ({ body: buildOverrideInput(foreign.employee, own.location) }),
    },
  },
  "POST /access-overrides/{id}/revoke": {
    roles: ["admin"],
    foreignRequests: {
      override: async (_own, { admin, employee, location }) => {
        const response = await admin.api
          .post("/access-overrides")
          .send(buildOverrideInput(employee, location))
          .expect(201);
        return { params: response.body };
      },
    },
  },
};
