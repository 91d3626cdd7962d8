import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { startTcpProxy } from "./tcpProxy.js";

/** An SMTP server behind a TCP proxy. */
export async function startMailServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData: async (stream, _session, callback) => {
      const { to, subject } = await simpleParser(stream);
      messages.push({ to: to.text, subject });
      callback();
    },
  });
  // The server emits `error` for each connection that the proxy resets.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const proxy = await startTcpProxy(`smtp://127.0.0.1:${listener.address().port}`);

  return {
    messages,
    proxy,
    stop() {
      proxy.stop();
      server.close();
    },
  };
}
