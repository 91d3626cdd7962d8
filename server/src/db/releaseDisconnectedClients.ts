import type { Pool, PoolClient } from "pg";

/**
 * Frees the pool slot of a client whose connection ends while it is checked out. The socket adapter
 * never releases such a client, and Drizzle does not when `begin` fails, so each database outage
 * would shrink the pool.
 */
export function releaseDisconnectedClients(pool: Pool): void {
  const checkedOutClients = new Set<PoolClient>();
  pool.on("acquire", (client) => checkedOutClients.add(client));
  pool.on("release", (_error, client) => checkedOutClients.delete(client));

  function releaseClient(client: PoolClient): void {
    if (!checkedOutClients.has(client)) return;
    client.release(true);
    // The client's holder may still call `release`, which throws on a second call.
    client.release = (): void => {};
  }

  // setImmediate lets a holder that handles the disconnection release the client first.
  pool.on("connect", (client) => client.once("end", () => setImmediate(releaseClient, client)));
}
