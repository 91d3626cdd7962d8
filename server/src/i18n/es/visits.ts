import type * as english from "../en/visits.js";

const FLAG_DESCRIPTIONS = {
  vendor_suspended: "su empresa fue suspendida",
  vendor_denied: "se denegó el acceso a su empresa",
  vendor_locked: "su empresa fue bloqueada",
  employee_rejected: "se rechazó su aprobación",
  employee_withdrawn: "su empresa retiró su solicitud",
  employee_disabled: "su empresa desactivó su perfil",
};

export const visitNotifications: typeof english.visitNotifications = {
  entry_request: ({ employeeName, vendorName, locationName }) => ({
    title: "Solicitud de entrada",
    body: `${employeeName}, de ${vendorName}, espera en ${locationName}.`,
  }),
  alarm: ({ employeeName, vendorName, locationName }) => ({
    title: "Llegada no autorizada",
    body: `${employeeName}, de ${vendorName}, está en ${locationName} y no tiene autorización para entrar.`,
  }),
  admin_asked: ({ employeeName, vendorName, locationName }) => ({
    title: "Seguridad necesita tu decisión",
    body: `${employeeName}, de ${vendorName}, está en ${locationName} sin autorización. Permite su entrada una vez o deniégala.`,
  }),
  visit_flagged: ({ employeeName, vendorName, locationName, flag }) => ({
    title: "En el sitio sin autorización",
    body: `${employeeName}, de ${vendorName}, sigue en ${locationName}, pero ${FLAG_DESCRIPTIONS[flag]}.`,
  }),
};
