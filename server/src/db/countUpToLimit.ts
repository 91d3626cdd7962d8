import type { Subquery } from "drizzle-orm";
import type { QueryExecutor } from "./client.js";

export const COUNT_LIMIT = 100;

interface LimitableQuery {
  limit(rowCount: number): { as(alias: string): Subquery };
}

/** Stops at `COUNT_LIMIT` rows, so that a figure on a home screen costs the same at any size. */
export function countUpToLimit(executor: QueryExecutor, query: LimitableQuery): Promise<number> {
  return executor.$count(query.limit(COUNT_LIMIT).as("limited_rows"));
}
