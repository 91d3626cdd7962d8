import type { MessagePort, Worker } from "node:worker_threads";
import type { EntityChange, RealtimeGateway } from "./RealtimeGateway.js";

type RealtimeCall =
  { method: "emitChange"; change: EntityChange } | { method: "disconnectRoom"; room: string };

/** For a worker thread. Posts each call to the main thread, which holds the sockets. */
export class ThreadRealtimeGateway implements RealtimeGateway {
  constructor(private readonly parentPort: MessagePort) {}

  emitChange(change: EntityChange): void {
    this.postCall({ method: "emitChange", change });
  }

  disconnectRoom(room: string): void {
    this.postCall({ method: "disconnectRoom", room });
  }

  private postCall(call: RealtimeCall): void {
    this.parentPort.postMessage(call);
  }
}

/** Repeats on `gateway` each call that a ThreadRealtimeGateway posts to `source`. */
export function forwardRealtimeCalls(source: Worker | MessagePort, gateway: RealtimeGateway): void {
  source.on("message", (call: RealtimeCall) => {
    if (call.method === "emitChange") gateway.emitChange(call.change);
    else gateway.disconnectRoom(call.room);
  });
}
