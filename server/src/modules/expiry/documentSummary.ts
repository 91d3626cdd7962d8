import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { vendors } from "../../db/schema/vendors.js";
import { dateSchema, documentTypeSchema, idSchema, ownerTypeSchema } from "../../schemas.js";

export const documentSummarySchema = z
  .object({
    id: idSchema,
    type: documentTypeSchema,
    vendorId: idSchema,
    ownerType: ownerTypeSchema,
    ownerId: idSchema,
    ownerName: z.string(),
    expiresOn: dateSchema,
  })
  .meta({ id: "DocumentSummary", description: "Names a document that has an expiry date" });

export type DocumentSummary = z.infer<typeof documentSummarySchema>;

/** Requires a join of `vendors`, a left join of `employees` and a condition on `expiresOn`. */
export const DOCUMENT_SUMMARY_COLUMNS = {
  id: documents.id,
  type: documents.type,
  vendorId: documents.vendorId,
  ownerType: documents.ownerType,
  ownerId: documents.ownerId,
  ownerName: sql<string>`coalesce(${employees.fullName}, ${vendors.name})`,
  expiresOn: sql<string>`${documents.expiresOn}`,
};

export async function getDocumentSummary(
  executor: QueryExecutor,
  documentId: string,
): Promise<DocumentSummary> {
  return getSingleRow(
    await executor
      .select(DOCUMENT_SUMMARY_COLUMNS)
      .from(documents)
      .innerJoin(vendors, eq(vendors.id, documents.vendorId))
      .leftJoin(employees, eq(employees.id, documents.ownerId))
      .where(eq(documents.id, documentId)),
  );
}
