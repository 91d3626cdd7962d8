import type * as english from "../en/people";

export const people: typeof english.people = {
  search: "Buscar por nombre",
  searchForMore: "Busca para encontrar a más personas",
  statuses: {
    invited: "Sin enviar",
    pending: "Pendiente",
    approved: "Aprobado",
    rejected: "Rechazado",
    disabled: "Desactivado",
  },
};

export const peopleErrors: typeof english.peopleErrors = {};
