import { expect, it } from "vitest";
import { createFacility, createResource } from "../support/fixtures/facilities.js";

it("lists a new elevator with its location", async () => {
  const { admin, location } = await createFacility();
  await admin.api
    .post("/resources")
    .send({ locationId: location.id, kind: "elevator", label: "Freight B" });

  const response = await admin.api.get(`/locations/${location.id}`);

  expect(response.body.resources).toMatchObject([
    { kind: "elevator", label: "Freight B", active: true },
  ]);
});

it("keeps listing a disabled resource", async () => {
  const { admin, location } = await createFacility();
  const dock = await createResource(location);
  await admin.api.patch(`/resources/${dock.id}`).send({ active: false });

  const response = await admin.api.get(`/locations/${location.id}`);

  expect(response.body.resources).toMatchObject([{ id: dock.id, active: false }]);
});
