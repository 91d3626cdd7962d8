const foreignRequests = { facility: (_own, foreign) => ({ params: foreign.facility }) };

export const cases = {
  "POST /facilities": { roles: "authenticated" },
  "POST /facilities/join": { roles: ["vendor_admin"] },
  "GET /facilities/{id}": { roles: ["admin"], foreignRequests },
  "PATCH /facilities/{id}": { roles: ["admin"], foreignRequests },
  "POST /facilities/{id}/regenerate-invite-code": { roles: ["admin"], foreignRequests },
  "GET /time-zones": { roles: "authenticated" },
};
