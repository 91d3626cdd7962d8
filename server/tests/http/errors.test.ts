import { expect, it } from "vitest";
import { createApiClient } from "../support/apiClient.js";
import { createFacility } from "../support/fixtures/facilities.js";

it("returns 400 for a body that is not JSON", async () => {
  const response = await createApiClient().post("/auth/request-code").type("json").send("{email");

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
});

it("names the limit when a JSON body exceeds 100 KB", async () => {
  const response = await createApiClient()
    .post("/auth/request-code")
    .send({ email: "x".repeat(110_000) });

  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("100 KB") },
  });
});

it.each(["/locations/not-a-uuid", "/locations/%E0%A4%A"])(
  "returns 400 for the path %s",
  async (path) => {
    const { admin } = await createFacility();

    expect((await admin.api.get(path)).status).toBe(400);
  },
);

it("returns a coded 404 for an unknown route", async () => {
  const response = await createApiClient().get("/unknown");

  expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
});
