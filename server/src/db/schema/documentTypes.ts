import { pgEnum } from "drizzle-orm/pg-core";

export const documentTypeEnum = pgEnum("document_type", [
  "general_liability",
  "workers_compensation",
  "auto_liability",
  "criminal_record",
  "photo_id",
  "other",
]);

export type DocumentType = (typeof documentTypeEnum.enumValues)[number];
