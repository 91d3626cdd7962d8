import type { QueuePosition, ReviewItem } from "../../api/generated";
import { useStackNavigation } from "../../hooks/useStackNavigation";

export type ReviewParams = {
  /** By default a decision leads to the next item of the review queue. */
  afterDecision?: "back";
  /** Set when the decision on the previous item opened the screen. */
  openedBy?: "decision";
};

type ItemReference = Pick<ReviewItem, "id" | "kind">;

interface ReviewNavigation {
  openItem: (item: ItemReference) => void;
  leaveDecidedItem: (queue: QueuePosition | null, params: ReviewParams) => void;
}

export function useReviewNavigation(): ReviewNavigation {
  const navigation = useStackNavigation();

  function showItem(
    action: "push" | "replace",
    { id, kind }: ItemReference,
    params?: ReviewParams,
  ): void {
    if (kind === "document") navigation[action]("DocumentReview", { documentId: id, ...params });
    else if (kind === "vendor") navigation[action]("VendorDetail", { vendorId: id });
    else navigation[action]("EmployeeReview", { employeeId: id, ...params });
  }

  function leaveDecidedItem(queue: QueuePosition | null, { afterDecision }: ReviewParams): void {
    // The user may have left the screen while the decision was being saved.
    if (!navigation.isFocused()) return;
    if (!queue?.nextItem || afterDecision === "back") navigation.goBack();
    else showItem("replace", queue.nextItem, { openedBy: "decision" });
  }

  return { openItem: (item) => showItem("push", item), leaveDecidedItem };
}
