import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import type { AdminActor, VendorAdminActor } from "../auth/actor.js";
import { getOwnVendor } from "./getVendor.js";
import { selectVendorPage } from "./queries.js";
import type { VendorSummary } from "./schemas.js";

export async function listVendors(
  { actor, database }: RequestContext<AdminActor | VendorAdminActor>,
  query: PageQuery,
): Promise<Page<VendorSummary>> {
  if (actor.role === "admin") return selectVendorPage(database, actor.facilityId, query);
  return { items: [await getOwnVendor(database, actor.vendorId)], nextCursor: null };
}
