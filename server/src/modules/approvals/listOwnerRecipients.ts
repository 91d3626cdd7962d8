import type { QueryExecutor } from "../../db/client.js";
import {
  type Recipient,
  selectEmployeeRecipients,
  selectVendorAdminRecipients,
} from "../notifications/recipients.js";

/** The vendor's admins, and the employee when `ownerId` is an employee's ID. */
export async function listOwnerRecipients(
  executor: QueryExecutor,
  vendorId: string,
  ownerId: string,
): Promise<Recipient[]> {
  return [
    ...(await selectVendorAdminRecipients(executor, vendorId)),
    ...(await selectEmployeeRecipients(executor, [ownerId])),
  ];
}
