import type * as english from "../en/rollCall";

export const rollCall: typeof english.rollCall = {
  title: "Pase de lista",
  safe: "A salvo",
  unaccounted: "Sin localizar",
  progress: "{{safeCount}} de {{entryCount}} a salvo",
  unaccountedCount_zero: "Todos están a salvo",
  unaccountedCount_one: "{{count}} sin localizar",
  unaccountedCount_other: "{{count}} sin localizar",
  startedBy: "Iniciado por {{name}}",
  endedBy: "Finalizado por {{name}}",
  seconds: "{{seconds}} s",
  minutesAndSeconds: "{{minutes}} min {{seconds}} s",
  otherLocations_one:
    "El total incluye a {{count}} persona de otra ubicación que no ves en la lista.",
  otherLocations_other:
    "El total incluye a {{count}} personas de otras ubicaciones que no ves en la lista.",
  unsentMarks_one: "Falta enviar {{count}} marca de este dispositivo.",
  unsentMarks_other: "Falta enviar {{count}} marcas de este dispositivo.",
  nobodyOnSite: "No había nadie en el sitio",
  emptyTitle: "Nadie en la lista",
  emptyMessage: "No había nadie registrado en tus ubicaciones al iniciar este pase de lista.",
  start: {
    button: "Pasar lista",
    title: "¿Iniciar un pase de lista de evacuación?",
    message: "Se pedirá a todos, en todas las ubicaciones, que salgan del edificio ahora.",
  },
  active: {
    title: "Pase de lista en curso",
    search: "Buscar por nombre o proveedor",
    filter: "Mostrar",
    everyone: "Todos",
    markSafe: "Marcar a salvo",
    markedBy: "Por {{name}}",
    notSent: "Aún sin enviar",
    undoTitle: "¿{{name}} sigue sin localizar?",
    undoMessage: "Se quitará su marca de a salvo en todos los dispositivos.",
    undoConfirm: "Marcar sin localizar",
  },
  end: {
    button: "Finalizar pase de lista",
    title_zero: "¿Finalizar el pase de lista?",
    title_one: "¿Finalizar con {{count}} persona sin localizar?",
    title_other: "¿Finalizar con {{count}} personas sin localizar?",
    message: "Finaliza en todos los dispositivos y se guarda el acta. No se puede reabrir.",
  },
  record: {
    title: "Acta del pase de lista",
    duration: "Duración",
    safeFraction: "{{safeCount}} de {{entryCount}}",
    name: "Nombre",
    vendor: "Proveedor",
    location: "Ubicación",
    lastMark: "Última marca",
  },
  history: {
    button: "Ver pases de lista anteriores",
    title: "Pases de lista",
    subtitle: "Evacuaciones y simulacros",
    emptyTitle: "Aún no hay pases de lista",
    emptyMessage: "Inicia uno en una evacuación o un simulacro. Su acta se guarda aquí.",
  },
  employee: {
    title: "Evacúa ahora",
    message: "Sal del edificio. Cuando estés fuera, toca el botón.",
    button: "Estoy a salvo",
    safeTitle: "Ya constas como a salvo",
    safeMessage: "Quédate fuera de {{facilityName}} hasta que seguridad te deje volver.",
    unsentTitle: "Avisando a seguridad…",
    unsentMessage:
      "Aún sin enviar. Seguiremos intentándolo. Si no tienes señal, avisa también a un oficial.",
  },
};

export const rollCallErrors: typeof english.rollCallErrors = {
  roll_call_ended: "El pase de lista ya había finalizado, así que la marca no se guardó.",
  unaccounted_at_other_locations:
    "Hay alguien sin localizar en otra ubicación. Pide a un colega con todas las ubicaciones que lo finalice.",
};
