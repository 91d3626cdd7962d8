import type * as english from "../en/common";

export const common: typeof english.common = {
  appName: "Gatewell",
  add: "Agregar",
  back: "Atrás",
  cancel: "Cancelar",
  close: "Cerrar",
  closeSheetHint: "Vuelve a la pantalla de atrás",
  clearField: "Borrar {{label}}",
  continue: "Continuar",
  copy: "Copiar",
  copied: "Copiado",
  delete: "Eliminar",
  done: "Listo",
  edit: "Editar",
  moreActions: "Más acciones",
  print: "Imprimir",
  remove: "Quitar",
  save: "Guardar",
  saved: "Cambios guardados",
  search: "Buscar",
  searchForMore: "Busca para ver {{hiddenCount}} más",
  seeAll: "Ver todo",
  select: "Elegir",
  share: "Compartir",
  signOut: "Cerrar sesión",
  tryAgain: "Reintentar",
  loading: "Cargando",
  loadingMore: "Cargando más",
  loadFailed: "No se pudo cargar",
  slowRequest: "Está tardando más de lo normal. Seguimos intentando…",
  refreshFailedSince: "No se pudo actualizar · última actualización: {{time}}",
  offlineSince: "Sin conexión · última actualización: {{time}}",
  noResults: "Sin resultados",
  noResultsHint: "Revisa la ortografía o prueba otra búsqueda.",
  openSettings: "Abrir Ajustes",
  browserPermissionHint:
    "Permítelo en los ajustes del sitio de tu navegador y vuelve a intentarlo.",
  portraitOf: "Retrato de {{name}}",
  crashTitle: "Algo salió mal",
  crashMessage: "Gatewell tuvo un problema. Todo lo que guardaste está a salvo.",
  discardTitle: "¿Descartar los cambios?",
  discardMessage: "Lo que escribiste aquí no se ha guardado.",
  discard: "Descartar",
  everyDay: "Todos los días",
  allDay: "Todo el día",
  today: "Hoy",
  yesterday: "Ayer",
};

export const roles: typeof english.roles = {
  admin: "Administrador de la instalación",
  security: "Oficial de seguridad",
  vendor_admin: "Administrador del proveedor",
  employee: "Empleado",
};

export const documentTypes: typeof english.documentTypes = {
  general_liability: "Responsabilidad civil",
  workers_compensation: "Compensación laboral",
  auto_liability: "Seguro de auto",
  criminal_record: "Antecedentes penales",
  photo_id: "Identificación con foto",
  other: "Otro documento",
};

export const resourceKinds: typeof english.resourceKinds = { dock: "Andén", elevator: "Elevador" };

export const tabs: typeof english.tabs = {
  LiveTab: "En vivo",
  VendorsTab: "Empresas",
  ScheduleTab: "Agenda",
  ReportsTab: "Informes",
  SettingsTab: "Ajustes",
  DeskTab: "Control",
  VendorHomeTab: "Inicio",
  EmployeeHomeTab: "Inicio",
  PeopleTab: "Personal",
  DocumentsTab: "Archivos",
  AlertsTab: "Alertas",
  AccountTab: "Cuenta",
};

export const validation: typeof english.validation = {
  required: "Este dato es obligatorio.",
  email: "Escribe un correo como nombre@example.com.",
  maxLength: "Usa como máximo {{max}} caracteres.",
  numberRange: "Escribe un número de {{min}} a {{max}}.",
  dateOrder: "El último día no puede ser anterior al primero.",
  wholeNumber: "Escribe un número entero.",
  invalid: "Revisa este dato.",
  checkFields: "Revisa los campos marcados en rojo.",
};

export const commonErrors: typeof english.commonErrors = {
  network_error: "Sin conexión: vuelve a intentarlo",
  timeout: "El servidor tardó demasiado en responder. Vuelve a intentarlo.",
  unavailable: "Gatewell no está disponible por el momento. Inténtalo en un rato.",
  internal_error: "Algo falló de nuestro lado. Inténtalo en un rato.",
  unexpected: "Algo salió mal. Vuelve a intentarlo.",
  unauthenticated: "Se cerró tu sesión. Inicia sesión de nuevo para continuar.",
  forbidden: "Tu rol no permite hacer esto.",
  location_limited: "Solo un administrador de todas las ubicaciones puede hacer esto.",
  membership_not_found: "Ya no tienes acceso a este espacio de trabajo.",
  not_found: "Esto ya no está disponible.",
  invalid_input: "Algún dato no es válido. Revísalo y vuelve a intentarlo.",
  rate_limited: "Demasiados intentos. Vuelve a intentarlo en {{retryAfterMinutes}} min.",
  position_unavailable:
    "No se encontró tu posición. Revisa que la ubicación esté activada y vuelve a intentarlo.",
  file_too_large: "Este archivo pesa más de 10 MB. Elige uno más pequeño.",
};
