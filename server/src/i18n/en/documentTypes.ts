import type { DocumentType } from "../../db/schema/documentTypes.js";

export const documentTypes: Record<DocumentType, string> = {
  general_liability: "General liability",
  workers_compensation: "Workers’ compensation",
  auto_liability: "Auto liability",
  criminal_record: "Background check",
  photo_id: "Photo ID",
  other: "Other document",
};
