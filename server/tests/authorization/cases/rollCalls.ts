import { createRollCall } from "../../support/fixtures/rollCalls.js";

const STAFF_ROLES = ["admin", "security"];

const foreignRequests = {
  "roll call": async (_own, foreign) => ({ params: (await createRollCall(foreign)).rollCall }),
};

export const cases = {
  "GET /roll-calls": { roles: STAFF_ROLES },
  "POST /roll-calls": { roles: STAFF_ROLES },
  "GET /roll-calls/{id}": { roles: STAFF_ROLES, foreignRequests },
  "POST /roll-calls/{id}/end": { roles: STAFF_ROLES, foreignRequests },
  "GET /roll-call-entries": { roles: ["employee"] },
  "PUT /roll-call-entries/{id}/mark": {
    roles: [...STAFF_ROLES, "employee"],
    foreignRequests: {
      entry: async (_own, foreign) => ({
        params: (await createRollCall(foreign)).entry,
        body: { isSafe: true },
      }),
    },
  },
};
