import type * as english from "../en/audit";

export const audit: typeof english.audit = {
  title: "Registro de auditoría",
  subtitle: "Quién hizo qué y cuándo",
  exportCsv: "Exportar CSV",
  search: "Buscar por nombre",
  category: "Categoría",
  allCategories: "Todo",
  categories: {
    approvals: "Aprobaciones",
    visits: "Visitas",
    documents: "Documentos",
    vendors: "Proveedores",
    schedule: "Agenda",
    settings: "Ajustes",
    staff: "Personal",
    roll_calls: "Pases de lista",
    reports: "Informes",
  },
  dates: {
    title: "Elige las fechas",
    any: "Cualquier fecha",
    since: "Desde el {{date}}",
    until: "Hasta el {{date}}",
    fromDate: "Primer día",
    toDate: "Último día",
    apply: "Aplicar",
  },
  emptyTitle: "Aún no hay nada registrado",
  emptyMessage:
    "Aquí se registran aprobaciones, entradas, cambios de ajustes y documentos abiertos.",
};
