import type * as english from "../en/visits.js";

export const visitNotifications: typeof english.visitNotifications = {
  entry_request: ({ employeeName, vendorName, locationName }) => ({
    title: "Solicitud de entrada",
    body: `${employeeName}, de ${vendorName}, espera en ${locationName}.`,
  }),
  alarm: ({ employeeName, vendorName, locationName }) => ({
    title: "Llegada no autorizada",
    body: `${employeeName}, de ${vendorName}, está en ${locationName} y no tiene autorización para entrar.`,
  }),
};
