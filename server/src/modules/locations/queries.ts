import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import {
  type LocationRow,
  locations,
  type ResourceRow,
  resources,
} from "../../db/schema/locations.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { FacilityActor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";

const LOCATION_ORDER: PageOrder = {
  sortColumn: locations.name,
  idColumn: locations.id,
  direction: "asc",
};

/** The locations that `actor` may see. */
export function buildLocationScope(actor: FacilityActor): SQL | undefined {
  return and(eq(locations.facilityId, actor.facilityId), buildLocationLimit(actor, locations.id));
}

export async function selectLocationPage(
  executor: QueryExecutor,
  actor: FacilityActor,
  query: PageQuery,
): Promise<Page<LocationRow>> {
  const rows = await executor
    .select()
    .from(locations)
    .where(and(buildLocationScope(actor), buildCursorCondition(LOCATION_ORDER, query.cursor)))
    .orderBy(...buildOrderBy(LOCATION_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.name);
}

export async function getLocationRow(
  executor: QueryExecutor,
  actor: FacilityActor,
  locationId: string,
): Promise<LocationRow> {
  const [location] = await executor
    .select()
    .from(locations)
    .where(and(eq(locations.id, locationId), buildLocationScope(actor)));
  if (!location) throw new NotFoundError("Location", locationId);
  return location;
}

export async function insertLocation(
  executor: QueryExecutor,
  values: typeof locations.$inferInsert,
): Promise<LocationRow> {
  return getSingleRow(await executor.insert(locations).values(values).returning());
}

export async function updateLocationRow(
  executor: QueryExecutor,
  locationId: string,
  changes: Partial<LocationRow>,
): Promise<LocationRow> {
  return getSingleRow(
    await executor.update(locations).set(changes).where(eq(locations.id, locationId)).returning(),
  );
}

export function selectResources(
  executor: QueryExecutor,
  locationIds: string[],
): Promise<ResourceRow[]> {
  return executor
    .select()
    .from(resources)
    .where(inArray(resources.locationId, locationIds))
    .orderBy(resources.kind, resources.label);
}

export async function getResourceRow(
  executor: QueryExecutor,
  actor: FacilityActor,
  resourceId: string,
): Promise<ResourceRow> {
  const [resource] = await executor
    .select(getTableColumns(resources))
    .from(resources)
    .innerJoin(locations, eq(locations.id, resources.locationId))
    .where(and(eq(resources.id, resourceId), buildLocationScope(actor)));
  if (!resource) throw new NotFoundError("Resource", resourceId);
  return resource;
}

export async function insertResource(
  executor: QueryExecutor,
  values: typeof resources.$inferInsert,
): Promise<ResourceRow> {
  return getSingleRow(await executor.insert(resources).values(values).returning());
}

export async function updateResourceRow(
  executor: QueryExecutor,
  resourceId: string,
  changes: Partial<ResourceRow>,
): Promise<ResourceRow> {
  return getSingleRow(
    await executor.update(resources).set(changes).where(eq(resources.id, resourceId)).returning(),
  );
}
