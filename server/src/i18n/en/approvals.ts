import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { NotificationText } from "../NotificationText.js";
import { documentTypes } from "./documentTypes.js";

interface DecisionParams {
  facilityName: string;
  reason: string | null;
}

interface VendorParams extends DecisionParams {
  vendorName: string;
}

interface EmployeeParams extends DecisionParams {
  employeeName: string;
}

interface DocumentParams extends DecisionParams {
  documentType: DocumentType;
  ownerName: string;
}

export const approvalNotifications = {
  vendor_approved: ({ facilityName, vendorName }: VendorParams): NotificationText => ({
    title: "Company approved",
    body: `${facilityName} approved ${vendorName}.`,
  }),
  vendor_denied: ({ facilityName, vendorName, reason }: VendorParams): NotificationText => ({
    title: "Access denied",
    body: `${facilityName} denied access to ${vendorName}: ${reason}`,
  }),
  vendor_suspended: ({ facilityName, vendorName, reason }: VendorParams): NotificationText => ({
    title: "Access suspended",
    body: `${facilityName} suspended ${vendorName}: ${reason}`,
  }),
  employee_approved: ({ facilityName, employeeName }: EmployeeParams): NotificationText => ({
    title: "Employee approved",
    body: `${facilityName} approved ${employeeName}.`,
  }),
  employee_rejected: ({
    facilityName,
    employeeName,
    reason,
  }: EmployeeParams): NotificationText => ({
    title: "Employee rejected",
    body: `${facilityName} rejected ${employeeName}: ${reason}`,
  }),
  document_approved: ({
    facilityName,
    documentType,
    ownerName,
  }: DocumentParams): NotificationText => ({
    title: "Document approved",
    body: `${facilityName} approved ${documentTypes[documentType]} for ${ownerName}.`,
  }),
  document_rejected: ({
    facilityName,
    documentType,
    ownerName,
    reason,
  }: DocumentParams): NotificationText => ({
    title: "Document rejected",
    body: `${facilityName} rejected ${documentTypes[documentType]} for ${ownerName}: ${reason}`,
  }),
};
