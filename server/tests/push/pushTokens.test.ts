import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createUser } from "../support/fixtures/users.js";
import { pushGateway } from "../support/testServer.js";

const DEVICE = { token: "apns-token", platform: "ios", modelName: "iPhone 15", osVersion: "18.2" };

it("registers the token and device information for the current session", async () => {
  const { api, userId, sessionId } = await createUser();

  await api.put("/me/push-token").send(DEVICE).expect(204);

  expect(pushGateway.registrations).toEqual([{ ...DEVICE, userId, sessionId }]);
});

it.each([
  { problem: "an empty token", field: "token", value: "" },
  { problem: "a token of 1,025 characters", field: "token", value: "a".repeat(1025) },
  { problem: "a NUL in the token", field: "token", value: "a\0b" },
  { problem: "an unknown platform", field: "platform", value: "web" },
])("returns 400 for $problem", async ({ field, value }) => {
  const { api } = await createUser();

  const response = await api.put("/me/push-token").send({ ...DEVICE, [field]: value });

  expectInvalidField(response, field);
});
