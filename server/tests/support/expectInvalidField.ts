import { expect } from "vitest";

export function expectInvalidField(response, fieldName) {
  expect(response).toMatchObject({
    status: 400,
    body: { fields: { [fieldName]: expect.any(String) } },
  });
}
