import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { MailContent } from "../../gateways/mail/MailGateway.js";
import { formatDate } from "../formatDate.js";
import type { NotificationText } from "../NotificationText.js";
import { documentTypes } from "./documentTypes.js";

interface DocumentParams {
  documentType: DocumentType;
  ownerName: string;
  expiresOn: string;
}

export interface WarningParams extends DocumentParams {
  daysLeft: number;
}

interface LockParams {
  facilityName: string;
  vendorName: string;
}

export const expiry = {
  warningMail: (warnings: WarningParams[]): MailContent => ({
    subject:
      warnings.length === 1
        ? "A document expires soon"
        : `${warnings.length} documents expire soon`,
    text: `${warnings.map(describeWarning).join("\n")}\n\nUpload a renewal in Gatewell so that nobody is turned away at the desk.`,
  }),
};

export const expiryNotifications = {
  document_expiring: (params: WarningParams): NotificationText => ({
    title: `${documentTypes[params.documentType]} expires ${formatDaysLeft(params.daysLeft)}`,
    body: `${describeWarning(params)} Upload a renewal.`,
  }),
  vendor_locked: ({
    facilityName,
    vendorName,
    documentType,
    ownerName,
    expiresOn,
  }: LockParams & DocumentParams): NotificationText => ({
    title: `${vendorName} is locked out`,
    body: `${documentTypes[documentType]} for ${ownerName} expired on ${formatDate(expiresOn, "en")}. Entry to ${facilityName} resumes once a renewal is approved.`,
  }),
  vendor_unlocked: ({ facilityName, vendorName }: LockParams): NotificationText => ({
    title: "Lockout lifted",
    body: `${vendorName} is no longer locked out of ${facilityName}.`,
  }),
};

function describeWarning({ documentType, ownerName, expiresOn }: WarningParams): string {
  return `${documentTypes[documentType]} for ${ownerName} expires on ${formatDate(expiresOn, "en")}.`;
}

function formatDaysLeft(daysLeft: number): string {
  return new Intl.RelativeTimeFormat("en", { numeric: "auto" }).format(daysLeft, "day");
}
