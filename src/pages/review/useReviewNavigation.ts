import type { QueuePosition, ReviewItem } from "../../api/generated";
import { useStackNavigation } from "../../hooks/useStackNavigation";

/** By default a decision leads to the next item of the review queue. */
export type AfterDecision = "back" | undefined;

type ItemReference = Pick<ReviewItem, "id" | "kind">;

interface ReviewNavigation {
  openItem: (item: ItemReference) => void;
  leaveDecidedItem: (queue: QueuePosition | null, afterDecision: AfterDecision) => void;
}

export function useReviewNavigation(): ReviewNavigation {
  const navigation = useStackNavigation();

  function showItem(action: "push" | "replace", { id, kind }: ItemReference): void {
    if (kind === "document") navigation[action]("DocumentReview", { documentId: id });
    else if (kind === "vendor") navigation[action]("VendorDetail", { vendorId: id });
    else navigation[action]("EmployeeReview", { employeeId: id });
  }

  return {
    openItem: (item) => showItem("push", item),
    leaveDecidedItem: (queue, afterDecision) => {
      // The user may have left the screen while the decision was being saved.
      if (!navigation.isFocused()) return;
      if (queue?.nextItem && afterDecision !== "back") showItem("replace", queue.nextItem);
      else navigation.goBack();
    },
  };
}
