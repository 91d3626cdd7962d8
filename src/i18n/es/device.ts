import type * as english from "../en/device";

export const device: typeof english.device = {
  alertChannelName: "Alertas",
  trackingTitle: "La salida automática está activada",
  trackingMessage: "Gatewell usa tu ubicación hasta que termine esta visita.",
  disclosure: {
    title: "Salida automática",
    message:
      "Gatewell recopila tu ubicación para registrar tu salida cuando te vas, incluso cuando la app está cerrada o no está en uso.",
    visitTitle: "Solo durante una visita",
    visitMessage: "Más o menos cada 5 minutos, hasta que se registre tu salida.",
    privacyTitle: "Nadie ve adónde vas",
    privacyMessage: "La instalación y tu empresa ven cuándo saliste, nunca un mapa.",
    permissionTitle: "Tu teléfono preguntará dos veces",
    permissionIos: "Permite la ubicación exacta y luego elige “Cambiar a Permitir siempre”.",
    permissionAndroid: "Permite la ubicación precisa y luego elige “Permitir todo el tiempo”.",
    accept: "Continuar",
    decline: "Yo registro mi salida",
  },
  automatic: "Registraremos tu salida cuando te vayas",
  manual: "La salida es manual",
  manualReasons: {
    inactive: "Toca Registrar salida cuando te vayas.",
    unsupported: "Un navegador no detecta cuándo te vas, así que toca Registrar salida al irte.",
    undetermined: "Toca Registrar salida cuando te vayas, o deja que Gatewell lo haga.",
    denied: "Para que sea automática, permite siempre que Gatewell use tu ubicación.",
    approximate: "Para que sea automática, activa la ubicación precisa para Gatewell.",
    servicesDisabled: "Para que sea automática, activa la ubicación de tu teléfono.",
  },
  turnOn: "Hacerla automática",
};
