export const cases = {
  "PATCH /vendors/{id}/access": {
    roles: ["admin"],
    foreignRequests: {
      vendor: (_own, foreign) => ({ params: foreign.vendor, body: { status: "approved" } }),
    },
  },
  "GET /documents/{id}/review": {
    roles: ["admin"],
    foreignRequests: { document: (_own, foreign) => ({ params: foreign.insurance }) },
  },
  "PATCH /documents/{id}/review": {
    roles: ["admin"],
    foreignRequests: {
      document: (_own, foreign) => ({ params: foreign.insurance, body: { status: "approved" } }),
    },
  },
  "GET /employees/{id}/review": {
    roles: ["admin"],
    foreignRequests: { employee: (_own, foreign) => ({ params: foreign.employee }) },
  },
  "PATCH /employees/{id}/review": {
    roles: ["admin"],
    foreignRequests: {
      employee: (_own, { employee }) => ({
        params: employee,
        body: { status: "approved", portraitId: employee.portraitId },
      }),
      portrait: (own, foreign) => ({
        params: own.employee,
        body: { status: "approved", portraitId: foreign.employee.portraitId },
      }),
    },
  },
  "GET /review-items": { roles: ["admin"] },
  "GET /review-counts": { roles: ["admin"] },
};
