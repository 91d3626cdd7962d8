export const cases = {
  "GET /me": { roles: "authenticated" },
  "PATCH /me": { roles: "authenticated" },
  "DELETE /me": { roles: "authenticated" },
};
