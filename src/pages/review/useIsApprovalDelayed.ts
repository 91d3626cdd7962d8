import { useEffect, useState } from "react";
import type { ReviewParams } from "./useReviewNavigation";

const APPROVAL_DELAY_MS = 600;

/** True for a moment after a decision opens the next item, so that a double tap cannot approve it. */
export function useIsApprovalDelayed({ openedBy }: ReviewParams): boolean {
  const [isDelayed, setIsDelayed] = useState(openedBy === "decision");

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => setIsDelayed(false), APPROVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return isDelayed;
}
