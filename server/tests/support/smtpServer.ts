import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished, vi } from "vitest";
import { SmtpMailGateway } from "../../src/gateways/mail/SmtpMailGateway.js";
import { mailGateway } from "./testServer.js";

/**
 * Routes the server's mail through SmtpMailGateway to a local SMTP server until the test ends.
 * The SMTP server refuses connections while `isDown`, and the addresses in `rejectedAddresses`.
 */
export async function startSmtpServer() {
  const smtp = { messages: [], isDown: false, rejectedAddresses: [] };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(smtp.isDown ? new Error("Service unavailable") : null),
    onRcptTo: ({ address }, _session, callback) =>
      callback(smtp.rejectedAddresses.includes(address) ? new Error("Mailbox unavailable") : null),
    onData: async (stream, _session, callback) => {
      smtp.messages.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const gateway = new SmtpMailGateway(
    `smtp://127.0.0.1:${listener.address().port}`,
    "reports@example.com",
  );
  vi.spyOn(mailGateway, "sendMail").mockImplementation((message) => gateway.sendMail(message));
  return smtp;
}
