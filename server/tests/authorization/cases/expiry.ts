export const cases = {
  "GET /expiring-documents": {
    roles: ["admin"],
    foreignRequests: { vendor: (_own, foreign) => ({ query: { vendorId: foreign.vendor.id } }) },
  },
  "GET /expiry-status": { roles: ["vendor_admin", "employee"] },
};
