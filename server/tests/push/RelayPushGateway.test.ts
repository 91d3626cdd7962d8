import { once } from "node:events";
import express from "express";
import { describe, expect, it, onTestFinished } from "vitest";
import { pushTokens } from "../../src/db/schema/pushTokens.js";
import { RelayPushGateway } from "../../src/gateways/push/RelayPushGateway.js";
import { createUser } from "../support/fixtures/users.js";
import { listRows } from "../support/rows.js";
import { database } from "../support/testServer.js";

const DATA = { subjectType: "visit", subjectId: "visit-1" };

/** A gateway whose relay is a loopback server that records request bodies. */
async function createGateway({ relayStatus = 200 } = {}) {
  const requestBodies = [];
  const relay = express()
    .post("/api/push", express.json(), (request, response) => {
      requestBodies.push(request.body);
      response.status(relayStatus).json({ success: "ok", counts: 1, logs: [] });
    })
    .listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => relay.close().closeAllConnections());

  const relayUrl = `http://127.0.0.1:${relay.address().port}/api/push`;
  return { gateway: new RelayPushGateway(database, relayUrl), requestBodies };
}

function registerDevice(gateway, { userId, sessionId }, values = {}) {
  return gateway.register(userId, { sessionId, token: "token-1", platform: "ios", ...values });
}

function sendAlert(gateway, { userId }) {
  return gateway.send(userId, "Entry request", "Marisol is waiting.", DATA);
}

describe("send", () => {
  it("gives iOS the bundle ID as topic and nests the data under body", async () => {
    const { gateway, requestBodies } = await createGateway();
    const user = await createUser();
    await registerDevice(gateway, user, { token: "apns-token", platform: "ios" });

    await sendAlert(gateway, user);

    expect(requestBodies[0].notifications).toEqual([
      {
        platform: 1,
        tokens: ["apns-token"],
        title: "Entry request",
        message: "Marisol is waiting.",
        priority: "high",
        sound: "default",
        topic: "app.gatewell",
        push_type: "alert",
        data: { body: DATA },
      },
    ]);
  });

  it("gives Android the alerts channel, flat data and no topic", async () => {
    const { gateway, requestBodies } = await createGateway();
    const user = await createUser();
    await registerDevice(gateway, user, { token: "fcm-token", platform: "android" });

    await sendAlert(gateway, user);

    expect(requestBodies[0].notifications).toEqual([
      {
        platform: 2,
        tokens: ["fcm-token"],
        title: "Entry request",
        message: "Marisol is waiting.",
        priority: "high",
        sound: "default",
        android: { priority: "high", notification: { channel_id: "alerts" } },
        data: DATA,
      },
    ]);
  });

  it("sends nothing for a user without a device", async () => {
    const { gateway, requestBodies } = await createGateway();
    await registerDevice(gateway, await createUser());

    await sendAlert(gateway, await createUser());

    expect(requestBodies).toEqual([]);
  });

  it("sends nothing after the device signs out", async () => {
    const { gateway, requestBodies } = await createGateway();
    const user = await createUser();
    await registerDevice(gateway, user);
    await user.api.post("/auth/sign-out").expect(204);

    await sendAlert(gateway, user);

    expect(requestBodies).toEqual([]);
  });

  it("rejects when the relay responds with an error", async () => {
    const { gateway } = await createGateway({ relayStatus: 503 });
    const user = await createUser();
    await registerDevice(gateway, user);

    await expect(sendAlert(gateway, user)).rejects.toThrow("status 503");
  });

  it("resolves when no relay is configured", async () => {
    const gateway = new RelayPushGateway(database, undefined);
    const user = await createUser();
    await registerDevice(gateway, user);

    await expect(sendAlert(gateway, user)).resolves.toBeUndefined();
  });
});

describe("register", () => {
  const gateway = new RelayPushGateway(database, undefined);

  it("moves a token to the next user of the device", async () => {
    const nextUser = await createUser();
    await registerDevice(gateway, await createUser());

    await registerDevice(gateway, nextUser);

    expect(await listRows(pushTokens)).toMatchObject([{ userId: nextUser.userId }]);
  });

  it("replaces the session's previous token", async () => {
    const user = await createUser();
    await registerDevice(gateway, user, { token: "previous-token" });

    await registerDevice(gateway, user, { token: "rotated-token" });

    expect(await listRows(pushTokens)).toMatchObject([{ token: "rotated-token" }]);
  });

  it("stores nothing for a session that has just been revoked", async () => {
    const user = await createUser();
    await user.api.post("/auth/sign-out").expect(204);

    await registerDevice(gateway, user);

    expect(await listRows(pushTokens)).toEqual([]);
  });
});
