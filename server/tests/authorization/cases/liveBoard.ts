export const cases = {
  "GET /live-board": {
    roles: ["admin", "security"],
    foreignRequests: {
      location: (_own, { location }) => ({ query: { locationId: location.id } }),
    },
  },
};
