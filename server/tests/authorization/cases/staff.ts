const foreignMembers = {
  "security officer": (_own, foreign) => ({ params: { id: foreign.security.membershipId } }),
  "vendor admin": (_own, foreign) => ({ params: { id: foreign.vendorAdmin.membershipId } }),
};

export const cases = {
  "GET /staff": { roles: ["admin", "vendor_admin"] },
  "GET /staff/{id}": { roles: ["admin", "vendor_admin"], foreignRequests: foreignMembers },
  "PATCH /staff/{id}": {
    roles: ["admin"],
    foreignRequests: {
      ...foreignMembers,
      location: (own, foreign) => ({
        params: { id: own.security.membershipId },
        body: { locationIds: [foreign.location.id] },
      }),
    },
  },
  "DELETE /staff/{id}": { roles: ["admin", "vendor_admin"], foreignRequests: foreignMembers },
};
