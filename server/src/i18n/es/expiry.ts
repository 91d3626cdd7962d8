import type * as english from "../en/expiry.js";
import { formatDate } from "../formatDate.js";
import { documentTypes } from "./documentTypes.js";

export const expiry: typeof english.expiry = {
  warningMail: (warnings) => ({
    subject:
      warnings.length === 1
        ? "Un documento vence pronto"
        : `${warnings.length} documentos vencen pronto`,
    text: `${warnings.map(describeWarning).join("\n")}\n\nSube una renovación en Gatewell para que nadie se quede sin entrar.`,
  }),
};

export const expiryNotifications: typeof english.expiryNotifications = {
  document_expiring: (params) => ({
    title: `«${documentTypes[params.documentType]}» vence ${formatDaysLeft(params.daysLeft)}`,
    body: `${describeWarning(params)} Sube una renovación.`,
  }),
  vendor_locked: ({ facilityName, vendorName, documentType, ownerName, expiresOn }) => ({
    title: `${vendorName} tiene el acceso bloqueado`,
    body: `«${documentTypes[documentType]}» de ${ownerName} venció el ${formatDate(expiresOn, "es")}. La entrada a ${facilityName} se reanuda cuando se apruebe una renovación.`,
  }),
  vendor_unlocked: ({ facilityName, vendorName }) => ({
    title: "Bloqueo levantado",
    body: `${vendorName} ya no tiene bloqueado el acceso a ${facilityName}.`,
  }),
};

function describeWarning({ documentType, ownerName, expiresOn }: english.WarningParams): string {
  return `«${documentTypes[documentType]}» de ${ownerName} vence el ${formatDate(expiresOn, "es")}.`;
}

function formatDaysLeft(daysLeft: number): string {
  return new Intl.RelativeTimeFormat("es", { numeric: "auto" }).format(daysLeft, "day");
}
