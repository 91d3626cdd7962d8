import { createReport } from "../../support/fixtures/reports.js";

const roles = ["admin"];
const body = { recipients: ["billing@example.com"] };

const foreignReport = {
  report: async (_own, foreign) => ({ params: await createReport(foreign.admin), body }),
};

async function buildRequest(own, filters) {
  return {
    params: await createReport(own.admin),
    query: { period: "weekly", ...filters },
    body: { ...body, name: "Weekly hours", period: "weekly", filters },
  };
}

const foreignFilters = {
  vendor: (own, foreign) => buildRequest(own, { vendorIds: [foreign.vendor.id] }),
  location: (own, foreign) => buildRequest(own, { locationIds: [foreign.location.id] }),
};

export const cases = {
  "GET /reports": { roles },
  "POST /reports": { roles, foreignRequests: foreignFilters },
  "GET /reports/{id}": { roles, foreignRequests: foreignReport },
  "PATCH /reports/{id}": { roles, foreignRequests: { ...foreignReport, ...foreignFilters } },
  "DELETE /reports/{id}": { roles, foreignRequests: foreignReport },
  "GET /reports/{id}/run": { roles, foreignRequests: foreignReport },
  "GET /reports/{id}/csv": { roles, foreignRequests: foreignReport },
  "GET /reports/{id}/print": { roles, foreignRequests: foreignReport },
  "POST /reports/{id}/email": { roles, foreignRequests: foreignReport },
  "GET /report-preview/run": { roles, foreignRequests: foreignFilters },
  "GET /report-preview/csv": { roles, foreignRequests: foreignFilters },
  "GET /report-preview/print": { roles, foreignRequests: foreignFilters },
  "POST /report-preview/email": { roles, foreignRequests: foreignFilters },
};
