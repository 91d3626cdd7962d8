import { createStaffInvitation } from "../../support/fixtures/invitations.js";

const foreignInvitation = {
  invitation: async (_own, foreign) => ({ params: await createStaffInvitation(foreign.facility) }),
};

export const cases = {
  "GET /invitations": {
    roles: ["admin", "vendor_admin"],
    foreignRequests: {
      employee: (_own, foreign) => ({ query: { employeeId: foreign.employee.id } }),
    },
  },
  "POST /invitations": {
    roles: ["admin", "vendor_admin"],
    foreignRequests: {
      location: (_own, foreign, role) => ({
        body: { email: "invitee@example.com", role, locationIds: [foreign.location.id] },
      }),
    },
  },
  "DELETE /invitations/{id}": {
    roles: ["admin", "vendor_admin"],
    foreignRequests: foreignInvitation,
  },
  "POST /invitations/{id}/accept": { roles: "authenticated", foreignRequests: foreignInvitation },
  "POST /invitations/{id}/decline": { roles: "authenticated", foreignRequests: foreignInvitation },
};
