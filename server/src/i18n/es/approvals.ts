import type * as english from "../en/approvals.js";
import { documentTypes } from "./documentTypes.js";

export const approvalNotifications: typeof english.approvalNotifications = {
  vendor_approved: ({ facilityName, vendorName }) => ({
    title: "Empresa aprobada",
    body: `${facilityName} aprobó a ${vendorName}.`,
  }),
  vendor_denied: ({ facilityName, vendorName, reason }) => ({
    title: "Acceso denegado",
    body: `${facilityName} denegó el acceso a ${vendorName}: ${reason}`,
  }),
  vendor_suspended: ({ facilityName, vendorName, reason }) => ({
    title: "Acceso suspendido",
    body: `${facilityName} suspendió a ${vendorName}: ${reason}`,
  }),
  employee_approved: ({ facilityName, employeeName }) => ({
    title: "Empleado aprobado",
    body: `${facilityName} aprobó a ${employeeName}.`,
  }),
  employee_rejected: ({ facilityName, employeeName, reason }) => ({
    title: "Empleado rechazado",
    body: `${facilityName} rechazó a ${employeeName}: ${reason}`,
  }),
  document_approved: ({ facilityName, documentType, ownerName }) => ({
    title: "Documento aprobado",
    body: `${facilityName} aprobó «${documentTypes[documentType]}» de ${ownerName}.`,
  }),
  document_rejected: ({ facilityName, documentType, ownerName, reason }) => ({
    title: "Documento rechazado",
    body: `${facilityName} rechazó «${documentTypes[documentType]}» de ${ownerName}: ${reason}`,
  }),
};
