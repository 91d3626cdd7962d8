import type * as english from "../en/vendorHome";

export const vendorHome: typeof english.vendorHome = {
  facilityCount_one: "{{count}} instalación",
  facilityCount_other: "{{count}} instalaciones",
  neededDocuments: "{{facilityName}} necesita",
  readinessToday: "Quién puede entrar hoy",
  joinFacility: "Unirse a una instalación",
  addFacility: "Agregar",
  nobodySubmitted: "Aún no has enviado a nadie",
  everyoneCleared: "Todos pueden entrar",
  clearedCount_one: "{{count}} puede entrar",
  clearedCount_other: "{{count}} pueden entrar",
  blockedCount_one: "{{count}} requiere atención",
  blockedCount_other: "{{count}} requieren atención",
  unscheduledCount_one: "{{count}} sin horario",
  unscheduledCount_other: "{{count}} sin horario",
  inviteCode: "Código de invitación para empleados",
  inviteCodeHint: "El personal nuevo lo ingresa al iniciar sesión",
  inviteMessage:
    "Únete a {{vendorName}} en Gatewell: inicia sesión e ingresa el código de invitación {{code}}.",
  company: "Tu empresa",
  visits: "Visitas anteriores",
  visitsHint: "Quién entró, dónde y cuándo",
  profile: "Perfil de la empresa",
  profileHint: "Nombre, contacto y administradores",
  setup: {
    title: "Configura tu empresa",
    remaining_one: "{{count}} paso para tu primera entrada",
    remaining_other: "{{count}} pasos para tu primera entrada",
    joinHint: "Ingresa el código de invitación que te dio",
    upload: "Subir tu seguro",
    uploadHint: "Tu póliza de responsabilidad civil",
    enroll: "Inscribir a tu personal",
    enrollHint: "Uno por uno o desde una hoja de cálculo",
    submit: "Enviarlos para aprobación",
    submitHint: "Cada persona necesita un retrato",
  },
  linkStatuses: {
    pending: {
      title: "En espera de aprobación",
      message: "La instalación aprueba a tu empresa cuando tus documentos están en regla.",
    },
    denied: {
      title: "Tu empresa fue rechazada",
      message: "Contacta a la instalación para pedir otra revisión.",
    },
    suspended: {
      title: "Tu empresa está suspendida",
      message: "Nadie puede entrar hasta que la instalación la reactive.",
    },
    locked: {
      title: "Tu empresa está bloqueada",
      message:
        "Venció un documento obligatorio. El bloqueo termina cuando se apruebe su renovación.",
    },
  },
  readiness: {
    title: "Quién puede entrar",
    previousDay: "Día anterior",
    nextDay: "Día siguiente",
    chooseDate: "Elegir una fecha",
    companyFailures: "Impide la entrada a todos",
    employees: "Empleados",
    submit: "Enviar personal",
    emptyMessage: "Envía a quienes trabajan en esta instalación y ve aquí quién puede entrar.",
    noFailuresTitle: "Nada que corregir",
    noFailuresMessage: "Las aprobaciones y los documentos de todos están en regla para este día.",
    filters: {
      all: "Todos",
      blocked: "Requieren atención",
    },
    statuses: {
      cleared: "Autorizado",
      unscheduled: "Sin horario",
      pending: "En espera",
      blocked: "Sin acceso",
    },
  },
  hours: {
    title: "Horario de acceso",
    subtitle: "Definido por {{facilityName}}, en su hora local",
    none: "Aún no hay horario",
    noneMessage:
      "Pide a la instalación que defina tu horario de acceso. Sin él, nadie puede entrar.",
    more: "{{otherCount}} más",
    everyone: "Todos",
    from: "Desde el {{date}}",
    until: "Hasta el {{date}}",
  },
};

export const vendorHomeErrors: typeof english.vendorHomeErrors = {};
