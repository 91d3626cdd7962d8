// The entry point of the thread that startJobThread creates.
import assert from "node:assert/strict";
import { once } from "node:events";
import { parentPort } from "node:worker_threads";
import { createProductionOptions } from "./createProductionOptions.js";
import { ThreadRealtimeGateway } from "./gateways/realtime/ThreadRealtimeGateway.js";
import { startWorker } from "./jobs/startWorker.js";

assert(parentPort, "parentPort is null outside a worker thread");

const options = createProductionOptions();
const worker = startWorker({ ...options, realtimeGateway: new ThreadRealtimeGateway(parentPort) });

// The main thread's only message is "stop".
await once(parentPort, "message");
await worker.stop();
await options.database.$client.end();
