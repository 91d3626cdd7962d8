import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { api, useGetVisitQuery, type Visit } from "../../api/generated";
import type { QueryResult } from "../../api/QueryResult";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { i18n } from "../../i18n/i18n";
import { playHaptic } from "../../services/haptics";

/** Socket events can be lost, so an undecided visit is polled as well. */
const POLLING_INTERVAL_MS = 4000;

/** Keeps a visit current. When another visit supersedes it, the screen moves on to that one. */
export function useFollowedVisit(visitId: string): QueryResult<Visit> {
  const navigation = useStackNavigation();
  const visit = api.endpoints.getVisit.useQueryState({ id: visitId }).currentData;
  const { state, successorId } = visit ?? {};
  const isUndecided = state === "requested" || state === "alarm";
  const visitQuery = useGetVisitQuery(
    { id: visitId },
    { pollingInterval: isUndecided ? POLLING_INTERVAL_MS : 0 },
  );

  useEffect(() => {
    if (successorId) navigation.setParams({ visitId: successorId });
  }, [navigation, successorId]);

  const wasUndecidedRef = useRef(false);
  useEffect(() => {
    const isDecided = state === "granted" || state === "denied";
    if (wasUndecidedRef.current && isDecided) announceDecision(state);
    wasUndecidedRef.current = isUndecided;
  }, [isUndecided, state]);

  return successorId ? { ...visitQuery, currentData: undefined } : visitQuery;
}

function announceDecision(state: "granted" | "denied"): void {
  playHaptic(state === "granted" ? "success" : "error");
  AccessibilityInfo.announceForAccessibility(
    i18n.t(state === "granted" ? "checkIn.granted" : "checkIn.outcomes.denied.title"),
  );
}
