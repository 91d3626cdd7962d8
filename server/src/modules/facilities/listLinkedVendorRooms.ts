import type { QueryExecutor } from "../../db/client.js";
import { getVendorAdminRoom, getVendorEmployeeRoom } from "../../gateways/realtime/rooms.js";
import { selectLinkedVendorIds } from "./queries.js";

/** The admins and employees of every vendor that has joined the facility. */
export async function listLinkedVendorRooms(
  executor: QueryExecutor,
  facilityId: string,
): Promise<string[]> {
  const vendorIds = await selectLinkedVendorIds(executor, facilityId);
  return [...vendorIds.map(getVendorAdminRoom), ...vendorIds.map(getVendorEmployeeRoom)];
}
