import { inArray } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { locations } from "../../db/schema/locations.js";
import { vendors } from "../../db/schema/vendors.js";
import type { LimitedFilters } from "./resolveReport.js";
import type { FilterSummary } from "./schemas.js";

interface NamedRecord {
  id: string;
  name: string;
}

interface FilterRecords {
  vendors: NamedRecord[];
  locations: NamedRecord[];
}

/** Loads the vendors and locations that any of `filterList` names, in two queries. */
export async function loadFilterRecords(
  executor: QueryExecutor,
  filterList: LimitedFilters[],
): Promise<FilterRecords> {
  const vendorIds = filterList.flatMap((filters) => filters.vendorIds);
  const locationIds = filterList.flatMap((filters) => filters.locationIds ?? []);
  return {
    vendors: await selectRecords(executor, vendors, vendorIds),
    locations: await selectRecords(executor, locations, locationIds),
  };
}

export function summarizeFilters(
  { vendorIds, locationIds, outcomes }: LimitedFilters,
  records: FilterRecords,
): FilterSummary {
  return {
    vendorNames: listNames(records.vendors, vendorIds),
    locationNames: locationIds && listNames(records.locations, locationIds),
    outcomes,
  };
}

function selectRecords(
  executor: QueryExecutor,
  table: typeof vendors | typeof locations,
  ids: string[],
): Promise<NamedRecord[]> {
  return executor
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(inArray(table.id, ids))
    .orderBy(table.name);
}

function listNames(records: NamedRecord[], ids: string[]): string[] {
  return records.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}
