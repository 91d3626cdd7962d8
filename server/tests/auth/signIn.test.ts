import { expect, it, vi } from "vitest";
import { sessions, signInCodes, users } from "../../src/db/schema/users.js";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { hashSecret } from "../../src/utils/secrets.js";
import { createApiClient } from "../support/apiClient.js";
import { createUser } from "../support/fixtures/users.js";
import { listRows } from "../support/rows.js";
import { clock, mailGateway, runPendingJobs } from "../support/testServer.js";

const EMAIL = "user@example.com";

function requestCode(email = EMAIL) {
  return createApiClient().post("/auth/request-code").send({ email });
}

function verifyCode(code, email = EMAIL) {
  return createApiClient().post("/auth/verify").send({ email, code });
}

async function receiveCode(email = EMAIL) {
  await requestCode(email);
  await runPendingJobs();
  return mailGateway.messages.at(-1).subject.match(/\d{6}/)[0];
}

function sendWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === "000000" ? "000001" : "000000";
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(wrongCode)));
}

it("signs in with the mailed code", async () => {
  const { body } = await verifyCode(await receiveCode());

  const response = await createApiClient({ token: body.token }).get("/me");

  expect(response.body).toMatchObject({ email: EMAIL, memberships: [], invitations: [] });
});

it("puts the code in the message text as well as the subject", async () => {
  const code = await receiveCode();

  expect(mailGateway.messages).toMatchObject([{ to: EMAIL, text: expect.stringContaining(code) }]);
});

it("mails the code in the requested locale", async () => {
  await createApiClient().post("/auth/request-code").send({ email: EMAIL, locale: "es" });
  await runPendingJobs();

  expect(mailGateway.messages[0].subject).toContain("es tu código de acceso");
});

it("treats addresses that differ in case and surrounding spaces as one account", async () => {
  await createUser({ email: EMAIL });
  const code = await receiveCode(" User@Example.com ");

  const response = await verifyCode(code, "user@example.com");

  expect(response.status).toBe(200);
  expect(await listRows(users)).toHaveLength(1);
});

it("responds identically for a known and an unknown address", async () => {
  await createUser({ email: EMAIL });

  const responses = [await requestCode(EMAIL), await requestCode("unknown@example.com")];

  expect(responses).toMatchObject([
    { status: 204, text: "" },
    { status: 204, text: "" },
  ]);
});

it("stores only the hash of the code", async () => {
  const code = await receiveCode();

  expect(await listRows(signInCodes)).toMatchObject([{ codeHash: hashSecret(code) }]);
});

it("stores only the hash of a 256-bit token", async () => {
  const { body } = await verifyCode(await receiveCode());

  expect(Buffer.from(body.token, "base64url")).toHaveLength(32);
  expect(await listRows(sessions)).toMatchObject([{ tokenHash: hashSecret(body.token) }]);
});

it("accepts a code once, also from concurrent requests", async () => {
  const code = await receiveCode();

  const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

it.each([
  { elapsedMinutes: 9, expectedStatus: 200 },
  { elapsedMinutes: 10, expectedStatus: 400 },
])(
  "returns $expectedStatus for a code that is $elapsedMinutes minutes old",
  async ({ elapsedMinutes, expectedStatus }) => {
    const code = await receiveCode();
    clock.advanceTime(elapsedMinutes * MINUTE_MS);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

it("keeps an earlier code valid when another is requested", async () => {
  const firstCode = await receiveCode();
  await receiveCode();

  expect((await verifyCode(firstCode)).status).toBe(200);
});

it("invalidates the other codes after a sign-in", async () => {
  const firstCode = await receiveCode();
  await verifyCode(await receiveCode());

  expect(await verifyCode(firstCode)).toMatchObject({
    status: 400,
    body: { code: "invalid_code" },
  });
});

it.each([
  { attemptCount: 4, expectedStatus: 200 },
  { attemptCount: 5, expectedStatus: 400 },
])(
  "returns $expectedStatus for the right code after $attemptCount failed attempts",
  async ({ attemptCount, expectedStatus }) => {
    const code = await receiveCode();
    await sendWrongCodes(code, attemptCount);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

it("returns 429 after 30 failed attempts in a day", async () => {
  await sendWrongCodes("123456", 30);

  const response = await verifyCode(await receiveCode());

  expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
});

it("returns 429 for the sixth code request in 15 minutes", async () => {
  const responses = await Promise.all(Array.from({ length: 6 }, () => requestCode()));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

it("admits code requests from 200 people behind one IP address", async () => {
  const responses = await Promise.all(
    Array.from({ length: 200 }, (_value, index) => requestCode(`crew${index}@example.com`)),
  );

  expect(responses.filter(({ status }) => status !== 204)).toEqual([]);
});

it("keeps no code that the mail server refused", async () => {
  vi.spyOn(mailGateway, "sendMail").mockRejectedValue(new Error("SMTP connection refused"));

  await requestCode();
  await runPendingJobs();

  expect(await listRows(signInCodes)).toEqual([]);
});
