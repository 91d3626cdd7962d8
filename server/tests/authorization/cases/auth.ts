export const cases = {
  "GET /health": { roles: "public" },
  "POST /auth/request-code": { roles: "public" },
  "POST /auth/verify": { roles: "public" },
  "POST /auth/sign-out": { roles: "authenticated" },
};
