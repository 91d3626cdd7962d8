import { useEffect, useState } from "react";

/** Longer than a double tap. */
const CARD_CHANGE_MS = 600;

/** True for a moment after `visitId` replaces another visit. The first visit is no change. */
export function useIsCardChanging(visitId: string | undefined): boolean {
  const [settledId, setSettledId] = useState(visitId);
  if (visitId && !settledId) setSettledId(visitId);

  useEffect(() => {
    const timer = setTimeout(() => setSettledId(visitId), CARD_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [visitId]);

  return visitId !== settledId;
}
