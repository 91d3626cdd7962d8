import { expect, it } from "vitest";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { notifyRecipients } from "../../src/modules/notifications/notifyRecipients.js";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { createFacility } from "../support/fixtures/facilities.js";
import {
  buildEntryRequest,
  createNotification,
  fetchNotifications,
} from "../support/fixtures/notifications.js";
import { createVendor, createVendorAdmin } from "../support/fixtures/vendors.js";
import { connectSocket } from "../support/socketClient.js";
import { clock, dependencies, pushGateway, runPendingJobs } from "../support/testServer.js";

async function getUnreadCount(member) {
  const response = await member.api.get("/notifications/unread-count");
  return response.body.unreadCount;
}

it("lists the newest notification first", async () => {
  const { security } = await createFacility();
  await createNotification(security, "Tom Becker");
  clock.advanceTime(MINUTE_MS);
  await createNotification(security, "Andre Cole");

  const response = await security.api.get("/notifications");

  expect(response.body.items.map(({ body }) => body)).toEqual([
    "Andre Cole of Brightline is waiting at Lobby.",
    "Tom Becker of Brightline is waiting at Lobby.",
  ]);
});

it("renders a stored notification in the user's current locale", async () => {
  const { security } = await createFacility();
  await createNotification(security);
  await security.api.patch("/me").send({ locale: "es" });

  expect(await fetchNotifications(security)).toMatchObject([{ title: "Solicitud de entrada" }]);
});

it("stops the unread count at 100", async () => {
  const { security } = await createFacility();
  for (let index = 0; index < 101; index += 1) await createNotification(security);

  expect(await getUnreadCount(security)).toBe(100);
});

it("lowers the unread count when one notification is read", async () => {
  const { security } = await createFacility();
  const notification = await createNotification(security);
  await createNotification(security);

  await security.api.post(`/notifications/${notification.id}/read`);

  expect(await getUnreadCount(security)).toBe(1);
});

it("marks only the actor's notifications as read", async () => {
  const { admin, security } = await createFacility();
  await createNotification(admin);
  await createNotification(security);

  await security.api.post("/notifications/read-all");

  expect([await getUnreadCount(security), await getUnreadCount(admin)]).toEqual([0, 1]);
});

it("separates the notifications of a user's memberships", async () => {
  const { security } = await createFacility();
  const { vendor } = await createVendor();
  const sameUserAsVendorAdmin = await createVendorAdmin(vendor, { user: security });

  await createNotification(security);

  expect(await getUnreadCount(sameUserAsVendorAdmin)).toBe(0);
});

it("sends a push that names the notification's subject", async () => {
  const { security } = await createFacility();
  const notification = await createNotification(security);

  await runPendingJobs();

  expect(pushGateway.messages).toMatchObject([
    { userId: security.userId, title: "Entry request", data: { subjectId: notification.visitId } },
  ]);
});

it("sends no push and no socket event when the transaction rolls back", async () => {
  const { security } = await createFacility();
  const socket = await connectSocket(security);

  const transaction = runInTransaction(dependencies, async (unitOfWork) => {
    await notifyRecipients(unitOfWork, [security], buildEntryRequest());
    throw new Error("Forced rollback");
  });
  await expect(transaction).rejects.toThrow("Forced rollback");
  await runPendingJobs();

  expect(pushGateway.messages).toEqual([]);
  expect(await socket.listChanges()).toEqual([]);
});
