import type { TFunction } from "i18next";
import type { QueuePosition } from "../../api/generated";
import { formatCount } from "../../utils/formatCount";

export function formatQueuePosition(t: TFunction, { position, itemCount }: QueuePosition): string {
  return t("approvals.review.position", {
    position: formatCount(position),
    itemCount: formatCount(itemCount),
  });
}
