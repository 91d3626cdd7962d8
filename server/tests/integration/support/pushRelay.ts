import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { onTestFinished } from "vitest";

/** Accepts gorush requests while `mode` is "accepting". The other modes: "refusing", "hanging". */
export async function startPushRelay(mode = "accepting") {
  const relay = { url: "", mode, requestCount: 0, subjectIds: [] };
  const server = createServer(async (request, response) => {
    relay.requestCount++;
    if (relay.mode === "refusing") response.writeHead(503).end();
    if (relay.mode !== "accepting") return;

    const { notifications } = await json(request);
    relay.subjectIds.push(...notifications.map(({ data }) => data.subjectId));
    response.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  relay.url = `http://127.0.0.1:${server.address().port}/api/push`;
  return relay;
}

export function registerDevice(member, token = "device-token") {
  return member.api.put("/me/push-token").send({ token, platform: "android" }).expect(204);
}
