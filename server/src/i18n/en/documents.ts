import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { NotificationText } from "../NotificationText.js";
import { documentTypes } from "./documentTypes.js";

interface DocumentParams {
  ownerName: string;
  documentType: DocumentType;
}

export const documentNotifications = {
  document_submitted: ({ ownerName, documentType }: DocumentParams): NotificationText => ({
    title: "Document to review",
    body: `${documentTypes[documentType]} for ${ownerName} is waiting for your review.`,
  }),
};
