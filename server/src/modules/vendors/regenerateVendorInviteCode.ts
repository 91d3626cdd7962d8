import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateInviteCode } from "../../utils/secrets.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { getOwnVendorRow, updateVendorRow } from "./profileQueries.js";
import { recordProfileChange } from "./recordProfileChange.js";
import type { VendorProfile } from "./schemas.js";

export function regenerateVendorInviteCode(
  context: RequestContext<VendorAdminActor>,
  vendorId: string,
): Promise<VendorProfile> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const { id } = await getOwnVendorRow(transaction, actor, vendorId);
    const vendor = await updateVendorRow(transaction, id, { inviteCode: generateInviteCode() });
    await recordProfileChange(unitOfWork, actor, vendor, {
      action: "vendor.regenerate_invite_code",
    });
    return vendor;
  });
}
