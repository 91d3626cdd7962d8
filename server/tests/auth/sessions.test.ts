import { expect, it } from "vitest";
import { sessions } from "../../src/db/schema/users.js";
import { addMilliseconds, DAY_MS } from "../../src/utils/durations.js";
import { createApiClient } from "../support/apiClient.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor, createVendorAdmin } from "../support/fixtures/vendors.js";
import { clock, database } from "../support/testServer.js";

async function createUserWithNewSession() {
  const user = await createUser();
  await database
    .update(sessions)
    .set({ expiresAt: addMilliseconds(clock.getCurrentTime(), 30 * DAY_MS) });
  return user;
}

it("returns 401 after 30 idle days", async () => {
  const user = await createUserWithNewSession();
  clock.advanceTime(30 * DAY_MS);

  expect((await user.api.get("/me")).status).toBe(401);
});

it("extends a session each time it is used", async () => {
  const user = await createUserWithNewSession();
  clock.advanceTime(29 * DAY_MS);
  await user.api.get("/me");
  clock.advanceTime(29 * DAY_MS);

  expect((await user.api.get("/me")).status).toBe(200);
});

it("revokes the token at sign-out", async () => {
  const user = await createUser();

  await user.api.post("/auth/sign-out");

  expect((await user.api.get("/me")).status).toBe(401);
});

it("uses the only membership when X-Membership-Id is absent", async () => {
  const { admin } = await createFacility();

  const response = await createApiClient({ token: admin.token }).get("/locations");

  expect(response.status).toBe(200);
});

it("requires X-Membership-Id from a user with several memberships", async () => {
  const { admin } = await createFacility();
  const { vendor } = await createVendor();
  await createVendorAdmin(vendor, { user: admin });

  const response = await createApiClient({ token: admin.token }).get("/locations");

  expect(response).toMatchObject({ status: 400, body: { code: "membership_required" } });
});
