import type { DocumentType } from "../../db/schema/documentTypes.js";

export const documentTypes: Record<DocumentType, string> = {
  general_liability: "Responsabilidad civil",
  workers_compensation: "Compensación laboral",
  auto_liability: "Seguro de auto",
  criminal_record: "Antecedentes penales",
  photo_id: "Identificación con foto",
  other: "Otro documento",
};
