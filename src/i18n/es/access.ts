import type * as english from "../en/access";

export const access: typeof english.access = {
  failures: {
    vendor_not_approved: "Empresa no aprobada",
    vendor_suspended: "Empresa suspendida",
    vendor_locked: "Empresa bloqueada",
    employee_not_approved: "Empleado no aprobado",
    employee_disabled: "Empleado desactivado",
    document_missing: "Falta: {{document}}",
    document_not_approved: "Sin aprobar: {{document}}",
    document_not_yet_valid: "Aún no vigente: {{document}}",
    document_expired: "Venció: {{document}}",
    outside_access_window: "Fuera del horario de acceso",
  },
  failureDetails: {
    vendor_not_joined: "La empresa no se ha unido a esta instalación",
    vendor_suspended: "La instalación pausó el acceso de la empresa",
    vendor_locked: "Venció un documento obligatorio",
    employee_disabled: "La empresa desactivó este perfil",
    document_missing: "Esta instalación no tiene el documento",
    not_submitted: "No se ha enviado a esta instalación",
    pending: "En espera de la revisión de la instalación",
    rejected: "La instalación no dio su aprobación",
    startsOn: "Empieza el {{date}}",
    endedOn: "Terminó el {{date}}",
    allowedHours: "Permitido: {{hours}}",
    noHours: "No hay horario de acceso",
  },
  validThrough: "Vigente hasta el {{date}}",
  approved: "Aprobado",
  scheduled: "Dentro del horario de acceso",
  oneTimeAccess: "Acceso único",
  denyReasons: {
    photo_mismatch: "La foto no coincide",
    not_at_desk: "No está en el puesto",
    not_expected: "No se le espera hoy",
  },
  states: {
    requested: "En espera",
    granted: "En el sitio",
    denied: "Denegada",
    alarm: "Sin autorización",
    cancelled: "Cancelada",
    checked_out: "Salida registrada",
    auto_checked_out: "Salida automática",
  },
  cancelReasons: { employee: "Cancelada", timeout: "Sin respuesta", superseded: "Reemplazada" },
  proximity: {
    inside: "En el edificio",
    outside: "Lejos del edificio",
    unknown: "Sin posición",
  },
  flags: {
    vendor_suspended: "Empresa suspendida",
    vendor_denied: "Empresa denegada",
    vendor_locked: "Empresa bloqueada",
    employee_rejected: "Empleado rechazado",
    employee_withdrawn: "Empleado retirado",
    employee_disabled: "Empleado desactivado",
  },
};

export const accessErrors: typeof english.accessErrors = {
  code_not_recognized: "Código no reconocido",
  visit_not_granted: "Solo se puede registrar la salida de quien entró.",
  visit_not_requested: "Esta solicitud ya fue respondida.",
};
