export const cases = {
  "GET /overview": {
    roles: ["admin", "security"],
    foreignRequests: {
      location: (_own, { location }) => ({ query: { locationId: location.id } }),
    },
  },
};
