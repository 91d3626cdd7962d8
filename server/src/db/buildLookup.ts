import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/**
 * The value of `column` in the row that `foreignKey` references. PostgreSQL runs several such
 * subqueries for a whole page in less time than it takes to plan as many joins.
 */
export function buildLookup<Value = string>(
  column: PgColumn,
  foreignKey: PgColumn,
): SQL<NoInfer<Value>> {
  // Drizzle omits the table names of a single-table select's columns, unless they are nested.
  const subquery = sql`select ${column} from ${column.table} where id = ${foreignKey}`;
  return sql`(${subquery})`;
}
