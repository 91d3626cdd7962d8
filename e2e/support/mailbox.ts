import { once } from "node:events";
import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const unreadMessages = [];

/** Starts a local SMTP server whose messages `takeMail` reads. */
export async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, _session, callback) => {
      unreadMessages.push(await simpleParser(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    stop: () => smtpServer.close(),
  };
}

/** Waits for a message to `address` whose subject matches, and removes it from the mailbox. */
export async function takeMail(address: string, subjectPattern: RegExp) {
  const findIndex = () =>
    unreadMessages.findLastIndex(
      ({ to, subject }) => to.text === address && subjectPattern.test(subject),
    );
  await expect
    .poll(findIndex, { message: `Mail to ${address} matching ${subjectPattern}`, intervals: [50] })
    .toBeGreaterThanOrEqual(0);
  return unreadMessages.splice(findIndex(), 1)[0];
}

export async function takeSignInCode(address: string) {
  const { subject } = await takeMail(address, /^\d{6} /);
  return subject.slice(0, 6);
}
