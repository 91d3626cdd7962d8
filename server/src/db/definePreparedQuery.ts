import type { QueryExecutor } from "./client.js";

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

export interface PreparableQuery<Result> extends Promise<Result>, PreparedQuery<Result> {
  prepare(statementName: string): PreparedQuery<Result>;
}

/**
 * For a query on a hot path. Drizzle builds its SQL once per executor, and PostgreSQL parses it once
 * per connection. `buildQuery` marks each input with `sql.placeholder`; `statementName` must be unique.
 */
export function definePreparedQuery<Result>(
  statementName: string,
  buildQuery: (executor: QueryExecutor) => PreparableQuery<Result>,
): (executor: QueryExecutor, values: PlaceholderValues) => Promise<Result> {
  const queriesByExecutor = new WeakMap<QueryExecutor, PreparedQuery<Result>>();

  return (executor, values) => {
    const query = queriesByExecutor.get(executor) ?? buildQuery(executor).prepare(statementName);
    queriesByExecutor.set(executor, query);
    return query.execute(values);
  };
}
