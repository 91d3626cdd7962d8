import { expect, it } from "vitest";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { createReport, fetchReport, runScheduler } from "../support/fixtures/reports.js";
import { createUser } from "../support/fixtures/users.js";
import { mailGateway } from "../support/testServer.js";

const BILLING_EMAIL = "billing@example.com";

/** A weekly report that goes to a second admin, `member`, and to an address outside the staff. */
async function createReportWithStaffRecipient() {
  const { admin, facility } = await createFacility();
  const member = await createStaffMember(facility, { role: "admin" });
  const report = await createReport(admin, { recipients: [member.email, BILLING_EMAIL] });
  return { admin, member, report };
}

function removeStaffMember(admin, member) {
  return admin.api.delete(`/staff/${member.membershipId}`).expect(204);
}

it("removes a removed staff member from the recipients", async () => {
  const { admin, member, report } = await createReportWithStaffRecipient();

  await removeStaffMember(admin, member);

  expect((await fetchReport(admin, report)).recipients).toEqual([BILLING_EMAIL]);
});

it("removes an admin who is demoted to security from the recipients", async () => {
  const { admin, member, report } = await createReportWithStaffRecipient();

  await admin.api.patch(`/staff/${member.membershipId}`).send({ role: "security" }).expect(200);

  expect((await fetchReport(admin, report)).recipients).toEqual([BILLING_EMAIL]);
});

it("removes a staff member who deletes their account from the recipients", async () => {
  const { admin, member, report } = await createReportWithStaffRecipient();

  await member.api.delete("/me").expect(204);

  expect((await fetchReport(admin, report)).recipients).toEqual([BILLING_EMAIL]);
});

it("unschedules a report whose only recipient, a user outside the staff, is deleted", async () => {
  const { admin } = await createFacility();
  const user = await createUser();
  const report = await createReport(admin, { recipients: [user.email] });

  await user.api.delete("/me").expect(204);

  expect(await fetchReport(admin, report)).toMatchObject({ recipients: [], nextRunAt: null });
});

it("keeps a removed staff member among the recipients of another facility", async () => {
  const { admin, member } = await createReportWithStaffRecipient();
  const { admin: otherAdmin } = await createFacility();
  const otherReport = await createReport(otherAdmin, { recipients: [member.email] });

  await removeStaffMember(admin, member);

  expect((await fetchReport(otherAdmin, otherReport)).recipients).toEqual([member.email]);
});

it("sends nothing after the facility's last admin deletes their account", async () => {
  const { admin, security } = await createFacility();
  await createReport(admin, { recipients: [BILLING_EMAIL] });
  await removeStaffMember(admin, security);

  await admin.api.delete("/me").expect(204);
  await runScheduler("2027-01-18T11:00Z");

  expect(mailGateway.messages).toEqual([]);
});
