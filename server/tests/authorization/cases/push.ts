export const cases = {
  "PUT /me/push-token": { roles: "authenticated" },
};
