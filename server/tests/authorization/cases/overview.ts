export const cases = {
  "GET /overview": { roles: ["admin", "security"] },
};
