const foreignRequests = { vendor: (_own, foreign) => ({ params: foreign.vendor }) };

export const cases = {
  "GET /vendors": { roles: ["admin", "vendor_admin"] },
  "GET /vendors/{id}": { roles: ["admin", "vendor_admin"], foreignRequests },
  "POST /vendors": { roles: "authenticated" },
  "POST /vendors/join": { roles: "authenticated" },
  "PATCH /vendors/{id}": { roles: ["vendor_admin"], foreignRequests },
  "POST /vendors/{id}/regenerate-invite-code": { roles: ["vendor_admin"], foreignRequests },
};
