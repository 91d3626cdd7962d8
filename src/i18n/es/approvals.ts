import type * as english from "../en/approvals";

export const approvals: typeof english.approvals = {
  vendorStatus: {
    pending: "Pendiente",
    approved: "Activo",
    denied: "Denegado",
    suspended: "Suspendido",
    locked: "Bloqueado",
  },
  expiry: {
    personalDocument: "{{typeName}} de {{ownerName}}",
    endsToday: "{{documentName}} vence hoy",
    endsInDays_one: "{{documentName}} vence mañana",
    endsInDays_other: "{{documentName}} vence en {{count}} días",
    validThrough: "Tiene vigencia hasta el {{date}}.",
    locksOut_one: "{{facilityName}} te bloquea el acceso el {{date}}.",
    locksOut_other: "{{count}} instalaciones te bloquean el acceso el {{date}}.",
    renewalSubmitted: "La renovación está pendiente de revisión.",
    uploadRenewal: "Subir renovación",
    showMore_one: "Mostrar {{count}} aviso más",
    showMore_other: "Mostrar {{count}} avisos más",
  },
  lock: {
    cause: "{{documentName}} venció el {{date}}.",
    coworkerCause: "Venció el documento de un compañero.",
    facility: {
      title: "Acceso bloqueado",
      renewalSubmitted: "Aprueba la renovación para levantar el bloqueo.",
      renewalMissing: "El bloqueo se levanta cuando suban una renovación y la apruebes.",
    },
    vendor: {
      title: "Acceso bloqueado en {{facilityName}}",
      renewalSubmitted: "La renovación está pendiente de revisión.",
      renewalMissing: "Nadie de tu empresa puede entrar hasta que se apruebe una renovación.",
    },
  },
};

export const approvalsErrors: typeof english.approvalsErrors = {};
