import { MessageChannel } from "node:worker_threads";
import { expect, it, onTestFinished, vi } from "vitest";
import {
  forwardRealtimeCalls,
  ThreadRealtimeGateway,
} from "../../src/gateways/realtime/ThreadRealtimeGateway.js";

it.each([
  ["emitChange", { entityType: "visit", entityId: "visit-1", rooms: ["desk"] }],
  ["disconnectRoom", "desk"],
])("forwards %s to the main thread's gateway", async (method, argument) => {
  const { port1: mainPort, port2: threadPort } = new MessageChannel();
  onTestFinished(() => mainPort.close());
  const mainGateway = { emitChange: vi.fn(), disconnectRoom: vi.fn() };
  forwardRealtimeCalls(mainPort, mainGateway);

  new ThreadRealtimeGateway(threadPort)[method](argument);

  await expect.poll(() => mainGateway[method].mock.calls).toEqual([[argument]]);
});
