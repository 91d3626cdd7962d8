import { describe, expect, it, onTestFinished, vi } from "vitest";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { createNotification, fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { retryFailedJobs } from "../support/retryFailedJobs.js";
import { dependencies, mailGateway, pushGateway, runPendingJobs } from "../support/testServer.js";

const WAIT_TIMEOUT_MS = 10_000;

/** Runs the due jobs with the next call of `gateway[methodName]` rejecting. */
async function failNextDelivery(gateway, methodName) {
  vi.spyOn(dependencies.logger, "error").mockReturnValue();
  const delivery = vi.spyOn(gateway, methodName).mockRejectedValueOnce(new Error("ECONNREFUSED"));
  await runPendingJobs();
  expect(delivery).toHaveBeenCalledOnce();
}

/** Resolves once a job is waiting for `gateway[methodName]`, which answers after the test. */
async function blockDeliveries(gateway, methodName) {
  let unblockDeliveries;
  const response = new Promise((resolve) => (unblockDeliveries = resolve));
  const delivery = vi.spyOn(gateway, methodName).mockReturnValue(response);
  const jobRun = runPendingJobs();
  onTestFinished(async () => {
    unblockDeliveries();
    await jobRun;
  });
  await vi.waitFor(() => expect(delivery).toHaveBeenCalled(), WAIT_TIMEOUT_MS);
}

describe("a push gateway that is down", () => {
  it("does not delay a scan", async () => {
    const { employee, location, security } = await createTenant();
    await createNotification(security);
    await blockDeliveries(pushGateway, "send");

    const response = await scanLocation(employee, location);

    expect(response.body.state).toBe("requested");
  });

  it("leaves the alert in the app", async () => {
    const { security } = await createTenant();
    const notification = await createNotification(security);

    await failNextDelivery(pushGateway, "send");

    expect(await fetchNotifications(security)).toEqual([notification]);
  });

  it("receives the push once it has recovered", async () => {
    const { security } = await createTenant();
    const notification = await createNotification(security);
    await failNextDelivery(pushGateway, "send");

    await retryFailedJobs();

    expect(pushGateway.messages).toMatchObject([{ data: { notificationId: notification.id } }]);
  });
});

describe("an SMTP server that is down", () => {
  it("does not delay a request that sends mail", async () => {
    const { admin } = await createTenant();
    await inviteOfficer(admin, "first@example.com");
    await blockDeliveries(mailGateway, "sendMail");

    const response = await inviteOfficer(admin, "second@example.com");

    expect(response.status).toBe(201);
  });

  it("receives the message once it has recovered", async () => {
    const { admin } = await createTenant();
    await inviteOfficer(admin, "omar@example.com");
    await failNextDelivery(mailGateway, "sendMail");

    await retryFailedJobs();

    expect(mailGateway.messages).toMatchObject([{ to: "omar@example.com" }]);
  });
});
