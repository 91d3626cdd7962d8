import type * as english from "../en/autoCheckOut.js";

export const autoCheckOutNotifications: typeof english.autoCheckOutNotifications = {
  auto_check_out: ({ employeeName, vendorName, locationName, isOwnVisit }) => ({
    title: "Salida registrada automáticamente",
    body: isOwnVisit
      ? `Saliste de ${locationName}, así que registramos tu salida.`
      : `${employeeName}, de ${vendorName}, se fue de ${locationName} sin registrar su salida.`,
  }),
  request_unanswered: ({ employeeName, vendorName, locationName }) => ({
    title: "Seguridad no ha respondido",
    body: `${employeeName}, de ${vendorName}, sigue esperando en ${locationName}.`,
  }),
  request_timed_out: ({ locationName }) => ({
    title: "Nadie respondió a tu solicitud",
    body: `Pregunta en el puesto de seguridad de ${locationName} y vuelve a registrar tu entrada.`,
  }),
};
