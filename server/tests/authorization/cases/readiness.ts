export const cases = {
  "GET /readiness": {
    roles: ["vendor_admin", "employee"],
    foreignRequests: {
      facility: (_own, foreign) => ({ query: { facilityId: foreign.facility.id } }),
      employee: (_own, foreign) => ({ query: { employeeId: foreign.employee.id } }),
    },
  },
  "GET /readiness/totals": { roles: ["vendor_admin"] },
  "GET /vendors/{id}/readiness": {
    roles: ["admin"],
    foreignRequests: { vendor: (_own, foreign) => ({ params: foreign.vendor }) },
  },
};
