import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { type FacilityVendorRow, facilityVendors } from "../../db/schema/approvals.js";
import { facilities } from "../../db/schema/facilities.js";
import { vendors } from "../../db/schema/vendors.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { NotFoundError } from "../../errors.js";
import {
  getFacilityStaffRoom,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import { clearVisitFlags, flagOpenVisits } from "../visits/flagOpenVisits.js";

const VISIT_FLAGS = {
  pending: null,
  approved: null,
  denied: "vendor_denied",
  suspended: "vendor_suspended",
  locked: "vendor_locked",
} as const;

type VendorLinkKey = Pick<FacilityVendorRow, "facilityId" | "vendorId">;

export interface VendorLink extends FacilityVendorRow {
  facilityName: string;
  vendorName: string;
}

/** The row lock serializes a facility's decisions about one vendor, its employees and its documents. */
export async function lockVendorLink(
  transaction: QueryExecutor,
  key: VendorLinkKey,
): Promise<VendorLink> {
  const [link] = await transaction
    .select({
      ...getTableColumns(facilityVendors),
      facilityName: facilities.name,
      vendorName: vendors.name,
    })
    .from(facilityVendors)
    .innerJoin(facilities, eq(facilities.id, facilityVendors.facilityId))
    .innerJoin(vendors, eq(vendors.id, facilityVendors.vendorId))
    .where(buildKeyCondition(key))
    .for("no key update", { of: facilityVendors });
  if (!link) throw new NotFoundError("Vendor", key.vendorId);
  return link;
}

/** Updates a link returned by `lockVendorLink`, together with the flags of the vendor's open visits. */
export async function changeVendorLink(
  unitOfWork: UnitOfWork,
  link: VendorLink,
  changes: Pick<FacilityVendorRow, "status" | "reason" | "lapsedDocumentId">,
): Promise<void> {
  const { facilityId, vendorId } = link;
  await unitOfWork.transaction
    .update(facilityVendors)
    .set({ ...changes, updatedAt: unitOfWork.currentTime })
    .where(buildKeyCondition(link));
  unitOfWork.emitAfterCommit({
    entityType: "vendor",
    entityId: vendorId,
    rooms: [
      getFacilityStaffRoom(facilityId),
      getVendorAdminRoom(vendorId),
      getVendorEmployeeRoom(vendorId),
    ],
  });
  if (changes.status === link.status) return;

  const previousFlag = VISIT_FLAGS[link.status];
  const flag = VISIT_FLAGS[changes.status];
  if (previousFlag) await clearVisitFlags(unitOfWork, { facilityId, vendorId, flag: previousFlag });
  if (flag) await flagOpenVisits(unitOfWork, { facilityId, vendorId, flag });
}

function buildKeyCondition({ facilityId, vendorId }: VendorLinkKey): SQL | undefined {
  return and(eq(facilityVendors.facilityId, facilityId), eq(facilityVendors.vendorId, vendorId));
}
