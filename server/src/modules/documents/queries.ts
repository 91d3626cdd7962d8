import { and, eq, getTableColumns, inArray, notExists, type SQL, sql } from "drizzle-orm";
import { buildLookup } from "../../db/buildLookup.js";
import type { QueryExecutor } from "../../db/client.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { documentReviews } from "../../db/schema/approvals.js";
import { type DocumentRow, documents } from "../../db/schema/documents.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import { employees } from "../../db/schema/employees.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import { buildDocumentScope, type DocumentActor } from "./documentScope.js";
import type { DocumentQuery } from "./schemas.js";

export interface NamedDocumentRow extends DocumentRow {
  vendorName: string;
  ownerName: string;
}

const DOCUMENT_ORDER: PageOrder = {
  sortColumn: documents.createdAt,
  idColumn: documents.id,
  direction: "desc",
};

export async function selectDocumentPage(
  executor: QueryExecutor,
  actor: DocumentActor,
  query: DocumentQuery,
): Promise<Page<NamedDocumentRow>> {
  const { status, vendorId, ownerType, ownerId, cursor, limit } = query;
  const condition = and(
    buildDocumentScope(actor, status),
    vendorId ? eq(documents.vendorId, vendorId) : undefined,
    ownerType && eq(documents.ownerType, ownerType),
    ownerId ? eq(documents.ownerId, ownerId) : undefined,
    buildCursorCondition(DOCUMENT_ORDER, cursor),
  );
  const rows = await selectNamedDocuments(executor, condition, limit + 1);
  return buildPage(rows, query, (row) => row.createdAt);
}

export async function getDocumentRow(
  executor: QueryExecutor,
  actor: DocumentActor,
  documentId: string,
): Promise<NamedDocumentRow> {
  const condition = and(eq(documents.id, documentId), buildDocumentScope(actor));
  const [document] = await selectNamedDocuments(executor, condition, 1);
  if (!document) throw new NotFoundError("Document", documentId);
  return document;
}

export async function hasDocument(executor: QueryExecutor, documentId: string): Promise<boolean> {
  return (await executor.$count(documents, eq(documents.id, documentId))) > 0;
}

export function selectOwnerDocuments(
  executor: QueryExecutor,
  ownerId: string,
  types: DocumentType[],
): Promise<DocumentRow[]> {
  return executor
    .select()
    .from(documents)
    .where(and(eq(documents.ownerId, ownerId), inArray(documents.type, types)))
    .orderBy(...buildOrderBy(DOCUMENT_ORDER));
}

export function selectUnsharedDocuments(
  executor: QueryExecutor,
  ownerId: string,
): Promise<DocumentRow[]> {
  const reviews = executor
    .select()
    .from(documentReviews)
    .where(eq(documentReviews.documentId, documents.id));
  return executor
    .select()
    .from(documents)
    .where(and(eq(documents.ownerId, ownerId), notExists(reviews)));
}

/** Returns undefined when a document with `values.id` exists. */
export async function insertDocument(
  executor: QueryExecutor,
  values: typeof documents.$inferInsert,
): Promise<DocumentRow | undefined> {
  const rows = await executor.insert(documents).values(values).onConflictDoNothing().returning();
  return rows[0];
}

function selectNamedDocuments(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<NamedDocumentRow[]> {
  const vendorName = buildLookup(vendors.name, documents.vendorId);
  const employeeName = buildLookup(employees.fullName, documents.ownerId);
  return executor
    .select({
      ...getTableColumns(documents),
      vendorName,
      ownerName: sql<string>`coalesce(${employeeName}, ${vendorName})`,
    })
    .from(documents)
    .where(condition)
    .orderBy(...buildOrderBy(DOCUMENT_ORDER))
    .limit(limit);
}
