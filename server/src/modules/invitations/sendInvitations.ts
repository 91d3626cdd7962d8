import type { InvitationRow } from "../../db/schema/invitations.js";
import type { Role } from "../../db/schema/memberships.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import { enqueueMail } from "../../jobs/enqueueMail.js";
import { addMilliseconds, DAY_MS } from "../../utils/durations.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import { selectUsersByEmail } from "../account/queries.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { getOrganizationName, type Organization } from "../staff/organization.js";
import { insertInvitations } from "./queries.js";

const INVITATION_LIFETIME_DAYS = 14;

interface Invitee {
  email: string;
  role: Role;
  locationIds?: string[];
  employeeId?: string;
}

/** Stores and emails the invitations. An address without an account gets the actor's language. */
export async function sendInvitations(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  organization: Organization,
  invitees: Invitee[],
): Promise<InvitationRow[]> {
  const { transaction, currentTime } = unitOfWork;
  const sharedValues = {
    facilityId: organization.kind === "facility" ? organization.id : null,
    vendorId: organization.kind === "vendor" ? organization.id : null,
    createdAt: currentTime,
    expiresAt: addMilliseconds(currentTime, INVITATION_LIFETIME_DAYS * DAY_MS),
  };
  const invitations = await insertInvitations(
    transaction,
    invitees.map((invitee) => ({ ...invitee, ...sharedValues })),
  );

  const emails = invitees.map(({ email }) => email);
  const users = await selectUsersByEmail(transaction, emails);
  const localesByEmail = new Map(users.map(({ email, locale }) => [email, locale]));
  const sharedParams = {
    inviterName: getDisplayName(actor),
    organizationName: await getOrganizationName(transaction, organization),
    lifetimeDays: INVITATION_LIFETIME_DAYS,
  };
  const messages = invitees.map(({ email, role }) => {
    const catalog = getCatalog(localesByEmail.get(email) ?? actor.locale);
    return { to: email, ...catalog.invitations.invitationMail({ ...sharedParams, email, role }) };
  });

  await enqueueMail(transaction, messages);
  for (const user of users) emitAccountChange(unitOfWork, user.id);
  return invitations;
}
