import { useEffect, useRef } from "react";
import { api, useGetVisitQuery, type Visit } from "../../api/generated";
import type { QueryResult } from "../../api/QueryResult";
import { useStackNavigation } from "../../hooks/useStackNavigation";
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
    if (wasUndecidedRef.current && state === "granted") playHaptic("success");
    if (wasUndecidedRef.current && state === "denied") playHaptic("error");
    wasUndecidedRef.current = isUndecided;
  }, [isUndecided, state]);

  return successorId ? { ...visitQuery, currentData: undefined } : visitQuery;
}
