import { auditEvents } from "../../src/db/schema/auditEvents.js";
import { database } from "./testServer.js";

export async function insertRow(table, values) {
  const [row] = await database.insert(table).values(values).returning();
  return row;
}

export function listRows(table) {
  return database.select().from(table);
}

export function listAuditEvents() {
  return listRows(auditEvents).orderBy(auditEvents.sequenceNumber);
}
