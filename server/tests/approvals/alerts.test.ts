import { expect, it } from "vitest";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { notifyRecipients } from "../../src/modules/notifications/notifyRecipients.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { dependencies } from "../support/testServer.js";

it.each([
  ["document", "document_submitted", "insurance", "/documents/:id/review", "rejected"],
  ["employee", "employee_submitted", "employee", "/employees/:id/review", "rejected"],
  ["vendor", "vendor_joined", "vendor", "/vendors/:id/access", "denied"],
])(
  "marks the alert as read for the admin who decides on its %s",
  async (subjectType, kind, fixtureName, path, status) => {
    const { admin, [fixtureName]: subject } = await createTenant();
    await runInTransaction(dependencies, (unitOfWork) =>
      notifyRecipients(unitOfWork, [admin], {
        kind,
        params: {},
        subjectType,
        subjectId: subject.id,
      }),
    );

    await admin.api
      .patch(path.replace(":id", subject.id))
      .send({ status, reason: "No contract", portraitId: subject.portraitId })
      .expect(200);

    expect(await listNotificationsByKind(admin, kind)).toMatchObject([
      { readAt: expect.any(String) },
    ]);
  },
);
