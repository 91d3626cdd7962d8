import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Dependencies } from "../dependencies.js";
import { forwardRealtimeCalls } from "../gateways/realtime/ThreadRealtimeGateway.js";
import type { JobWorker } from "./startWorker.js";

/**
 * Runs jobs on a thread with its own event loop and connection pool, so that they delay no request.
 * An uncaught error on that thread ends the process.
 */
export function startJobThread({ realtimeGateway }: Dependencies): JobWorker {
  const thread = new Worker(new URL("../jobThreadMain.js", import.meta.url));
  const threadExit = once(thread, "exit");
  forwardRealtimeCalls(thread, realtimeGateway);

  return {
    async stop(): Promise<void> {
      thread.postMessage("stop");
      await threadExit;
    },
  };
}
