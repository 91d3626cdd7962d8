import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateInviteCode } from "../../utils/secrets.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import type { UserActor } from "../auth/actor.js";
import { insertVendorUser } from "../staff/queries.js";
import { insertVendor } from "./profileQueries.js";
import { recordProfileChange } from "./recordProfileChange.js";
import type { NewVendor, VendorProfile } from "./schemas.js";

export function createVendor(
  context: RequestContext<UserActor>,
  input: NewVendor,
): Promise<VendorProfile> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const vendor = await insertVendor(transaction, {
      ...input,
      inviteCode: generateInviteCode(),
      createdAt: currentTime,
    });
    await insertVendorUser(transaction, { vendorId: vendor.id, userId: actor.userId });
    await recordProfileChange(unitOfWork, actor, vendor, { action: "vendor.create" });
    emitAccountChange(unitOfWork, actor.userId);
    return vendor;
  });
}
