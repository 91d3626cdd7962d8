import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { selectAccessWindowPage } from "./queries.js";
import { assertLocationsAreVisible, assertVendorIsVisible } from "./referenceQueries.js";
import type { AccessWindow, AccessWindowQuery } from "./schemas.js";

export async function listAccessWindows(
  { actor, database }: RequestContext,
  query: AccessWindowQuery,
): Promise<Page<AccessWindow>> {
  if (query.vendorId) await assertVendorIsVisible(database, actor, query.vendorId);
  if (query.locationId) await assertLocationsAreVisible(database, actor, [query.locationId]);
  return selectAccessWindowPage(database, actor, query);
}
