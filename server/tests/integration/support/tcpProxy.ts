import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * Forwards a loopback port to the host of `targetUrl`. `setMode` takes:
 * - "forwarding"
 * - "refusing": closes every open and new connection
 * - "hanging": accepts connections, and holds all data until the mode changes
 */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let currentMode = "forwarding";

  function applyMode(socket) {
    if (currentMode === "refusing") socket.destroy();
    else if (currentMode === "hanging") socket.pause();
    else socket.resume();
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
    applyMode(source);
  }

  const server = createServer({ noDelay: true }, (client) => {
    proxy.connectionCount++;
    const port = Number(target.port || defaultPort);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  const proxy = {
    url: url.href,
    connectionCount: 0,
    setMode(mode) {
      currentMode = mode;
      sockets.forEach(applyMode);
    },
    stop() {
      proxy.setMode("refusing");
      server.close();
    },
  };
  return proxy;
}
