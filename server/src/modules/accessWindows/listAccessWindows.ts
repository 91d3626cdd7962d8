import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { assertLocationsVisible } from "../locations/assertLocationsVisible.js";
import { assertVendorVisible } from "../vendors/vendorScope.js";
import { selectAccessWindowPage } from "./queries.js";
import type { AccessWindow, AccessWindowQuery } from "./schemas.js";

export async function listAccessWindows(
  { actor, database }: RequestContext,
  query: AccessWindowQuery,
): Promise<Page<AccessWindow>> {
  if (query.vendorId) await assertVendorVisible(database, actor, query.vendorId);
  if (query.locationId) await assertLocationsVisible(database, actor, [query.locationId]);
  return selectAccessWindowPage(database, actor, query);
}
