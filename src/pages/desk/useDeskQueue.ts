import { useState } from "react";
import type { Visit } from "../../api/generated";
import { useCompleteVisitList } from "../../api/lists/visits";
import { getVisibleData, type ListResult } from "../../api/QueryResult";
import { useIsCardChanging } from "./useIsCardChanging";

const POLLING_INTERVAL_MS = 4000;

export interface DeskQueue {
  list: ListResult<Visit>;
  /** Newest first. */
  alarms: Visit[];
  /** Longest wait first. */
  requests: Visit[];
  hasSeveralLocations: boolean;
  /** The visit on the large card. It stays there until it is decided or another is selected. */
  currentVisit: Visit | undefined;
  /** Grant is disabled meanwhile, so that a double tap cannot admit the next person. */
  isCardChanging: boolean;
  selectVisit: (visit: Visit) => void;
  /** Removes a decided visit at once, without waiting for the list to be refetched. */
  removeVisit: (visitId: string) => void;
}

/** `linkedVisitId` is selected once, as soon as it is in the queue. */
export function useDeskQueue(linkedVisitId: string | undefined): DeskQueue {
  const list = useCompleteVisitList(
    { state: ["requested", "alarm"] },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [selectedVisit, setSelectedVisit] = useState<Visit>();
  const [handledLinkId, setHandledLinkId] = useState<string>();

  const visits = (getVisibleData(list) ?? []).filter(({ id }) => !removedIds.includes(id));
  const alarms = visits.filter(({ state }) => state === "alarm");
  const requests = visits.filter(({ state }) => state === "requested").reverse();

  const linkedVisit = visits.find(({ id }) => id === linkedVisitId && id !== handledLinkId);
  const currentVisit =
    linkedVisit ?? findVisitOrSuccessor(visits, selectedVisit) ?? requests[0] ?? alarms[0];
  if (linkedVisit) setHandledLinkId(linkedVisit.id);
  if (currentVisit?.id !== selectedVisit?.id) setSelectedVisit(currentVisit);
  const isCardChanging = useIsCardChanging(currentVisit?.id);

  return {
    list,
    alarms,
    requests,
    hasSeveralLocations: new Set(visits.map(({ locationId }) => locationId)).size > 1,
    currentVisit,
    isCardChanging,
    selectVisit: setSelectedVisit,
    removeVisit: (visitId) => setRemovedIds((ids) => [...ids, visitId]),
  };
}

/** A queue holds one visit per employee and location, and a superseded alarm's successor has both. */
function findVisitOrSuccessor(visits: Visit[], visit: Visit | undefined): Visit | undefined {
  return visits.find(
    ({ employeeId, locationId }) =>
      employeeId === visit?.employeeId && locationId === visit.locationId,
  );
}
