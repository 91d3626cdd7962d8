import { expect, it } from "vitest";
import { createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { endRollCall, markEntry, startRollCall } from "../support/fixtures/rollCalls.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit } from "../support/fixtures/visits.js";

/** An officer limited to the lobby starts a roll call whose only entry is at the loading dock. */
async function createLimitedRollCall() {
  const { admin, facility, location, employee } = await createTenant();
  const officer = await createLobbyStaffMember(facility, "security");
  await createGrantedVisit(employee, location);
  const rollCall = await startRollCall(officer);
  const [entry] = (await admin.api.get(`/roll-calls/${rollCall.id}`)).body.entries;
  return { admin, officer, rollCall, entry };
}

it("counts people at other locations without naming them", async () => {
  const { rollCall } = await createLimitedRollCall();

  expect(rollCall).toMatchObject({ entryCount: 1, entries: [] });
});

it("returns 404 for a mark at another location", async () => {
  const { officer, entry } = await createLimitedRollCall();

  expect((await markEntry(officer, entry)).status).toBe(404);
});

it("refuses the end while someone at another location is unaccounted for", async () => {
  const { officer, rollCall } = await createLimitedRollCall();

  expect(await endRollCall(officer, rollCall)).toMatchObject({
    status: 409,
    body: { code: "unaccounted_at_other_locations" },
  });
});

it("allows the end once everyone at other locations is safe", async () => {
  const { admin, officer, rollCall, entry } = await createLimitedRollCall();
  await markEntry(admin, entry);

  expect((await endRollCall(officer, rollCall)).status).toBe(200);
});
