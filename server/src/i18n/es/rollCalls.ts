import type * as english from "../en/rollCalls.js";

export const rollCallNotifications: typeof english.rollCallNotifications = {
  evacuation: ({ facilityName }) => ({
    title: `Evacuación en ${facilityName}`,
    body: "Sal del edificio ahora. Cuando estés fuera, abre Gatewell y toca Estoy a salvo.",
  }),
  roll_call_started: ({ facilityName }) => ({
    title: "Pase de lista iniciado",
    body: `Se está evacuando ${facilityName}. Ayuda a marcar a quienes están a salvo.`,
  }),
};
