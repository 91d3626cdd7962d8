import { describe, expect, it } from "vitest";
import { sweepUnansweredRequests } from "../../src/modules/unansweredRequests/sweepUnansweredRequests.js";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";
import { clock, dependencies } from "../support/testServer.js";

async function createRequest({ ageMs, ...visitValues }) {
  const tenant = await createTenant();
  const visit = await createVisit(tenant.employee, tenant.location, visitValues);
  clock.advanceTime(ageMs);
  return { ...tenant, visit };
}

function runSweep() {
  return sweepUnansweredRequests(dependencies);
}

async function listNotificationKinds(user) {
  const response = await user.api.get("/notifications");
  return response.body.items.map(({ kind }) => kind);
}

describe("escalation", () => {
  it("does not happen before 2 minutes", async () => {
    const { admin } = await createRequest({ ageMs: 2 * MINUTE_MS - 1 });

    await runSweep();

    expect(await listNotificationKinds(admin)).toEqual([]);
  });

  it("notifies the admins after 2 minutes", async () => {
    const { admin } = await createRequest({ ageMs: 2 * MINUTE_MS });

    await runSweep();

    expect(await listNotificationKinds(admin)).toEqual(["request_unanswered"]);
  });

  it("happens once when three sweeps run concurrently", async () => {
    const { admin } = await createRequest({ ageMs: 2 * MINUTE_MS });

    await Promise.all([runSweep(), runSweep(), runSweep()]);

    expect(await listNotificationKinds(admin)).toEqual(["request_unanswered"]);
  });

  it("is skipped for a request that timed out during downtime", async () => {
    const { admin } = await createRequest({ ageMs: 60 * MINUTE_MS });

    await runSweep();

    expect(await listNotificationKinds(admin)).toEqual([]);
  });
});

describe("timeout", () => {
  it("does not happen before 15 minutes", async () => {
    const { employee, visit } = await createRequest({ ageMs: 15 * MINUTE_MS - 1 });

    await runSweep();

    expect((await fetchVisit(employee, visit)).state).toBe("requested");
  });

  it("cancels the request after 15 minutes", async () => {
    const { employee, visit } = await createRequest({ ageMs: 15 * MINUTE_MS });

    await runSweep();

    expect(await fetchVisit(employee, visit)).toMatchObject({
      state: "cancelled",
      cancelReason: "timeout",
    });
  });

  it("notifies the employee once when three sweeps run concurrently", async () => {
    const { employee } = await createRequest({ ageMs: 15 * MINUTE_MS });

    await Promise.all([runSweep(), runSweep(), runSweep()]);

    expect(await listNotificationKinds(employee)).toEqual(["request_timed_out"]);
  });
});

it.each(["granted", "alarm", "denied"])("leaves a visit in state %s unchanged", async (state) => {
  await createRequest({ ageMs: 60 * MINUTE_MS, state });

  await runSweep();

  expect(await listAuditEvents()).toEqual([]);
});
