import { expect, it } from "vitest";
import { facilityVendors } from "../../src/db/schema/approvals.js";
import { facilities } from "../../src/db/schema/facilities.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createLockedTenant } from "../support/fixtures/approvals.js";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

const NEW_FACILITY = { name: "Eastgate Medical", timezone: "America/Chicago" };

it("creates a facility with the default rules and an invite code", async () => {
  const user = await createUser();

  const response = await user.api.post("/facilities").send(NEW_FACILITY);

  expect(response).toMatchObject({
    status: 201,
    body: {
      ...NEW_FACILITY,
      inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
      lockoutOnExpiry: false,
      warnDays: 30,
      requiredVendorDocumentTypes: ["general_liability"],
      requiredEmployeeDocumentTypes: ["photo_id"],
      minimumLiabilityAmount: null,
    },
  });
});

it("makes the creator an admin of all locations", async () => {
  const user = await createUser();

  const { body: facility } = await user.api.post("/facilities").send(NEW_FACILITY);

  expect((await user.api.get("/me")).body.memberships).toMatchObject([
    { role: "admin", organizationId: facility.id, locationIds: [] },
  ]);
});

it.each([
  ["Asia/Kolkata", "Asia/Kolkata"],
  ["Asia/Calcutta", "Asia/Kolkata"],
  ["US/Eastern", "America/New_York"],
  ["america/sao_paulo", "America/Sao_Paulo"],
  ["UTC", "UTC"],
])("stores the time zone %s as %s", async (timezone, expectedTimezone) => {
  const user = await createUser();

  const response = await user.api.post("/facilities").send({ ...NEW_FACILITY, timezone });

  expect(response.body.timezone).toBe(expectedTimezone);
});

it.each([
  ["name", " "],
  ["timezone", "Mars/Olympus"],
  ["timezone", "+05:00"],
  ["timezone", "IST"],
  ["warnDays", 0],
  ["warnDays", 366],
  ["lockoutOnExpiry", "yes"],
  ["minimumLiabilityAmount", 1e15],
  ["requiredVendorDocumentTypes", ["photo_id"]],
  ["requiredEmployeeDocumentTypes", ["general_liability"]],
])("names %s and stores nothing for the value %j", async (field, value) => {
  const { admin, facility } = await createFacility();

  const response = await admin.api.patch(`/facilities/${facility.id}`).send({ [field]: value });

  expectInvalidField(response, field);
  expect(await listRows(facilities)).toEqual([facility]);
});

it("keeps the other settings when one is changed", async () => {
  const { admin, facility } = await createFacility({ lockoutOnExpiry: true });

  await admin.api.patch(`/facilities/${facility.id}`).send({ warnDays: 45 });

  expect(await listRows(facilities)).toEqual([{ ...facility, warnDays: 45 }]);
});

it("removes the minimum liability when it is set to null", async () => {
  const { admin, facility } = await createFacility({ minimumLiabilityAmount: 1_000_000 });

  const response = await admin.api
    .patch(`/facilities/${facility.id}`)
    .send({ minimumLiabilityAmount: null });

  expect(response.body.minimumLiabilityAmount).toBeNull();
});

it("audits which settings changed", async () => {
  const { admin, facility } = await createFacility();

  await admin.api.patch(`/facilities/${facility.id}`).send({ name: facility.name, warnDays: 45 });

  expect(await listAuditEvents()).toMatchObject([
    {
      action: "facility.update",
      facilityId: facility.id,
      details: { changedFields: ["warnDays"] },
    },
  ]);
});

it("locks a vendor with expired insurance when lockout is turned on", async () => {
  const { admin, facility } = await createTenant({ insurance: { expiresOn: "2027-01-10" } });

  await admin.api.patch(`/facilities/${facility.id}`).send({ lockoutOnExpiry: true });

  expect(await listRows(facilityVendors)).toMatchObject([{ status: "locked" }]);
});

it.each([{ lockoutOnExpiry: false }, { requiredVendorDocumentTypes: [] }])(
  "lifts a lock on the change %j",
  async (changes) => {
    const { admin, facility } = await createLockedTenant();

    await admin.api.patch(`/facilities/${facility.id}`).send(changes);

    expect(await listRows(facilityVendors)).toMatchObject([{ status: "approved" }]);
  },
);

it.each([{ name: "Harbor Plaza" }, { timezone: "America/Denver" }])(
  "emits an account change to the staff on the change %j",
  async (changes) => {
    const { admin, security, facility } = await createFacility();
    const socket = await connectSocket(security);

    await admin.api.patch(`/facilities/${facility.id}`).send(changes);

    await expect
      .poll(socket.listChanges)
      .toContainEqual({ entityType: "account", entityId: security.userId });
  },
);

it.each([
  ["patch", ""],
  ["post", "/regenerate-invite-code"],
])("refuses %s /facilities/:id%s to an admin with a location limit", async (method, suffix) => {
  const { facility, location } = await createFacility();
  const admin = await createStaffMember(facility, { role: "admin", locationIds: [location.id] });

  const response = await admin.api[method](`/facilities/${facility.id}${suffix}`);

  expect(response).toMatchObject({ status: 403, body: { code: "location_limited" } });
});

it.each([
  ["en", "Eastern Time"],
  ["es", "hora oriental"],
])("lists time zones with their city and their name in %s", async (locale, name) => {
  const user = await createUser();

  const response = await user.api.get("/time-zones").query({ locale });

  expect(response.body.items).toContainEqual({ id: "America/New_York", city: "New York", name });
});
