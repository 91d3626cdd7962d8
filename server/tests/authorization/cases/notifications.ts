import { createNotification } from "../../support/fixtures/notifications.js";

const roles = ["admin", "security", "vendor_admin", "employee"];

export const cases = {
  "GET /notifications": { roles },
  "GET /notifications/unread-count": { roles },
  "POST /notifications/read-all": { roles },
  "POST /notifications/{id}/read": {
    roles,
    foreignRequests: {
      notification: async (_own, foreign) => ({ params: await createNotification(foreign.admin) }),
    },
  },
};
