import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createFacility, createLocation } from "../support/fixtures/facilities.js";

it("returns each row once across pages, also with equal sort values", async () => {
  const { facility, admin, location } = await createFacility();
  await createLocation(facility, { name: location.name });
  await createLocation(facility, { name: location.name });

  const { body: firstPage } = await admin.api.get("/locations").query({ limit: 2 });
  const { body: lastPage } = await admin.api
    .get("/locations")
    .query({ limit: 2, cursor: firstPage.nextCursor });

  const locationIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(new Set(locationIds).size).toBe(3);
  expect(lastPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
});

it.each([
  ["limit", 101],
  ["cursor", "not-a-cursor"],
])("returns 400 for %s=%s", async (field, value) => {
  const { admin } = await createFacility();

  const response = await admin.api.get("/locations").query({ [field]: value });

  expectInvalidField(response, field);
});
