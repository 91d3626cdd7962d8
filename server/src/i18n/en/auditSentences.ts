import type { AuditAction } from "../../db/schema/auditEvents.js";

interface SentenceParams {
  actor: string;
  subject: string;
  /** The actor and the subject have the same name. */
  isSelf: boolean;
  document: string;
  role: string;
  durationHours: number;
  recordCount: number;
}

export const auditSentences: Record<AuditAction, (params: SentenceParams) => string> = {
  "account.update": ({ actor }) => `${actor} updated their account`,
  "account.delete": ({ actor }) => `${actor} deleted their account`,
  "facility.create": ({ actor, subject }) => `${actor} created ${subject}`,
  "facility.update": ({ actor, subject }) => `${actor} changed the settings of ${subject}`,
  "facility.regenerate_invite_code": ({ actor }) => `${actor} replaced the vendor invite code`,
  "location.create": ({ actor, subject }) => `${actor} added the location ${subject}`,
  "location.update": ({ actor, subject }) => `${actor} changed the location ${subject}`,
  "location.regenerate_qr_token": ({ actor, subject }) =>
    `${actor} replaced the QR code for ${subject}`,
  "resource.create": ({ actor, subject }) => `${actor} added ${subject}`,
  "resource.update": ({ actor, subject }) => `${actor} changed ${subject}`,
  "invitation.create": ({ actor, subject, role }) => `${actor} invited ${subject} as ${role}`,
  "invitation.accept": ({ actor, role }) => `${actor} joined as ${role}`,
  "invitation.decline": ({ actor, role }) => `${actor} declined to join as ${role}`,
  "invitation.revoke": ({ actor, subject }) => `${actor} revoked the invitation for ${subject}`,
  "staff.update": ({ actor, subject, role }) =>
    `${actor} changed the access of ${subject}, now ${role}`,
  "staff.remove": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} left the team` : `${actor} removed ${subject} from the team`,
  "vendor.create": ({ actor, subject }) => `${actor} created ${subject}`,
  "vendor.update": ({ actor, subject }) => `${actor} changed the profile of ${subject}`,
  "vendor.regenerate_invite_code": ({ actor }) => `${actor} replaced the employee invite code`,
  "vendor.join": ({ actor, subject }) => `${actor} requested access for ${subject}`,
  "vendor.approve": ({ actor, subject }) => `${actor} approved the vendor ${subject}`,
  "vendor.deny": ({ actor, subject }) => `${actor} denied access to ${subject}`,
  "vendor.suspend": ({ actor, subject }) => `${actor} suspended ${subject}`,
  "vendor.reinstate": ({ actor, subject }) => `${actor} reinstated ${subject}`,
  "vendor.lock": ({ subject, document }) => `${subject} was locked out because ${document} expired`,
  "vendor.unlock": ({ subject }) => `The lockout of ${subject} was lifted`,
  "group.create": ({ actor, subject }) => `${actor} added the group ${subject}`,
  "group.update": ({ actor, subject }) => `${actor} changed the group ${subject}`,
  "employee.create": ({ actor, subject }) => `${actor} enrolled ${subject}`,
  "employee.import": ({ actor, recordCount }) =>
    `${actor} imported ${recordCount} ${recordCount === 1 ? "employee" : "employees"}`,
  "employee.join": ({ subject }) => `${subject} joined their company`,
  "employee.update": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} updated their profile` : `${actor} updated the profile of ${subject}`,
  "employee.disable": ({ actor, subject }) => `${actor} disabled the profile of ${subject}`,
  "employee.enable": ({ actor, subject }) => `${actor} enabled the profile of ${subject}`,
  "employee.submit": ({ actor, subject }) => `${actor} submitted ${subject} for approval`,
  "employee.withdraw": ({ actor, subject }) => `${actor} withdrew ${subject} from the facility`,
  "employee.approve": ({ actor, subject }) => `${actor} approved ${subject}`,
  "employee.reject": ({ actor, subject }) => `${actor} rejected ${subject}`,
  "employee.update_portrait": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} updated their portrait` : `${actor} updated the portrait of ${subject}`,
  "employee.delete_portrait": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} removed their portrait` : `${actor} removed the portrait of ${subject}`,
  "employee.delete_files": ({ subject }) => `The personal files of ${subject} were deleted`,
  "document.upload": ({ actor, subject, isSelf, document }) =>
    isSelf ? `${actor} uploaded their ${document}` : `${actor} uploaded ${document} for ${subject}`,
  "document.share": ({ actor, subject, isSelf, document }) =>
    isSelf ? `${actor} shared their ${document}` : `${actor} shared ${document} for ${subject}`,
  "document.open": ({ actor, subject, document }) => `${actor} opened ${subject}’s ${document}`,
  "document.approve": ({ actor, subject, document }) =>
    `${actor} approved ${document} for ${subject}`,
  "document.reject": ({ actor, subject, document }) =>
    `${actor} rejected ${document} for ${subject}`,
  "document.expire": ({ subject, document }) => `${document} expired for ${subject}`,
  "access_window.create": ({ actor, subject }) => `${actor} added access hours for ${subject}`,
  "access_window.update": ({ actor, subject }) => `${actor} changed access hours for ${subject}`,
  "access_window.delete": ({ actor, subject }) => `${actor} removed access hours for ${subject}`,
  "access_override.create": ({ actor, subject, durationHours }) =>
    `${actor} gave ${subject} one-time access for ${durationHours} ${durationHours === 1 ? "hour" : "hours"}`,
  "access_override.revoke": ({ actor, subject }) =>
    `${actor} revoked one-time access for ${subject}`,
  "booking.create": ({ actor, subject }) => `${actor} booked ${subject}`,
  "booking.update": ({ actor, subject }) => `${actor} changed a booking of ${subject}`,
  "booking.delete": ({ actor, subject }) => `${actor} removed a booking of ${subject}`,
  "visit.request": ({ subject }) => `${subject} scanned the QR code and asked to enter`,
  "visit.request_by_name": ({ actor, subject }) =>
    `${actor} started a check-in by name for ${subject}`,
  "visit.alarm": ({ subject }) => `${subject} failed the access check and raised an alarm`,
  "visit.ask_admin": ({ actor, subject }) => `${actor} asked an admin about ${subject}`,
  "visit.escalate": ({ subject }) => `The admins were told that ${subject} was still waiting`,
  "visit.grant": ({ actor, subject }) => `${actor} granted entry to ${subject}`,
  "visit.deny": ({ actor, subject }) => `${actor} denied entry to ${subject}`,
  "visit.cancel": ({ subject }) => `${subject} cancelled their request to enter`,
  "visit.time_out": ({ subject }) => `The request from ${subject} timed out unanswered`,
  "visit.supersede": ({ subject }) => `The alarm for ${subject} was replaced by a new check-in`,
  "visit.flag": ({ subject }) => `${subject} lost clearance while on site`,
  "visit.enable_auto_check_out": ({ subject }) =>
    `Automatic check-out was turned on for ${subject}`,
  "visit.disable_auto_check_out": ({ subject }) =>
    `Automatic check-out was turned off for ${subject}`,
  "visit.check_out": ({ actor, subject, isSelf }) =>
    isSelf ? `${subject} checked out` : `${actor} checked out ${subject}`,
  "visit.auto_check_out": ({ subject }) => `${subject} left and was checked out automatically`,
  "roll_call.start": ({ actor, recordCount }) =>
    `${actor} started a roll call with ${recordCount} on site`,
  "roll_call.mark_safe": ({ actor, subject, isSelf }) =>
    isSelf ? `${subject} reported being safe` : `${actor} marked ${subject} safe`,
  "roll_call.unmark_safe": ({ actor, subject }) => `${actor} marked ${subject} unaccounted for`,
  "roll_call.end": ({ actor, recordCount }) =>
    `${actor} ended the roll call with ${recordCount} unaccounted for`,
  "report.create": ({ actor, subject }) => `${actor} saved the report ${subject}`,
  "report.update": ({ actor, subject }) => `${actor} changed the report ${subject}`,
  "report.delete": ({ actor, subject }) => `${actor} deleted the report ${subject}`,
  "report.email": ({ actor, subject }) => `${actor} emailed the report ${subject}`,
};
