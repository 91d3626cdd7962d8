import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import type { FacilityActor } from "../auth/actor.js";
import { selectLocationPage, selectResources } from "./queries.js";
import type { Location } from "./schemas.js";
import { serializeLocation } from "./serializeLocation.js";

export async function listLocations(
  { actor, database }: RequestContext<FacilityActor>,
  query: PageQuery,
): Promise<Page<Location>> {
  const { items, nextCursor } = await selectLocationPage(database, actor, query);
  const locationIds = items.map(({ id }) => id);
  const resources = await selectResources(database, locationIds);
  return {
    items: items.map((location) => serializeLocation(actor, location, resources)),
    nextCursor,
  };
}
