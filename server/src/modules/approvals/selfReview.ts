import type { QueryExecutor } from "../../db/client.js";
import type { DocumentRow } from "../../db/schema/documents.js";
import { ForbiddenError } from "../../errors.js";
import type { AdminActor } from "../auth/actor.js";
import { getEmployeeRow } from "../employees/queries.js";

export class SelfReviewError extends ForbiddenError {
  constructor(employeeId: string) {
    super("self_review", `Employee ${employeeId} belongs to the reviewer's own account`);
  }
}

export async function isOwnDocument(
  executor: QueryExecutor,
  actor: AdminActor,
  { ownerType, ownerId }: DocumentRow,
): Promise<boolean> {
  if (ownerType === "vendor") return false;
  const { userId } = await getEmployeeRow(executor, actor, ownerId);
  return userId === actor.userId;
}
