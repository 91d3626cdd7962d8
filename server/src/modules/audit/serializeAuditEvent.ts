import type { AuditDetails } from "../../db/schema/auditEvents.js";
import type { Locale } from "../../db/schema/users.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import { getCategory } from "./categories.js";
import type { NamedAuditEventRow } from "./queries.js";
import type { AuditEvent } from "./schemas.js";

export function serializeAuditEvent(row: NamedAuditEventRow, locale: Locale): AuditEvent {
  return {
    ...row,
    category: getCategory(row.action),
    sentence: renderSentence(row, locale),
    note: renderNote(row.details, locale),
  };
}

function renderSentence(
  { action, actorName, subjectName, details }: NamedAuditEventRow,
  locale: Locale,
): string {
  const { audit, documentTypes } = getCatalog(locale);
  return audit.sentences[action]({
    actor: actorName ?? audit.systemName,
    subject: subjectName,
    isSelf: actorName === subjectName,
    document: documentTypes[details.documentType ?? "other"],
    role: audit.roles[details.role ?? "employee"],
    durationHours: details.durationHours ?? 0,
    recordCount: details.recordCount ?? 0,
  });
}

function renderNote(
  { denyReasonCode, reason, changedFields = [] }: AuditDetails,
  locale: Locale,
): string | null {
  const { audit } = getCatalog(locale);
  const reasons = [denyReasonCode && audit.denyReasons[denyReasonCode], reason].filter(Boolean);
  if (reasons.length > 0) return `${audit.reasonLabel}: ${reasons.join(". ")}`;

  const fieldNames = Object.entries(audit.fields)
    .filter(([field]) => changedFields.includes(field))
    .map(([, fieldName]) => fieldName);
  return fieldNames.length > 0 ? `${audit.changesLabel}: ${fieldNames.join(", ")}` : null;
}
