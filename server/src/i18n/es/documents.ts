import type * as english from "../en/documents.js";
import { documentTypes } from "./documentTypes.js";

export const documentNotifications: typeof english.documentNotifications = {
  document_submitted: ({ ownerName, documentType }) => ({
    title: "Documento por revisar",
    body: `Un documento de ${ownerName} espera tu revisión: ${documentTypes[documentType]}.`,
  }),
};
