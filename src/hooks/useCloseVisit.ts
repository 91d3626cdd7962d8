import { useCancelVisitMutation, useCheckOutVisitMutation, type Visit } from "../api/generated";

/** Returns a function that cancels a requested visit or checks out of a granted one. */
export function useCloseVisit(): (visit: Visit) => Promise<Visit> {
  const [cancelVisit] = useCancelVisitMutation();
  const [checkOutVisit] = useCheckOutVisitMutation();

  return ({ id, state }) =>
    state === "requested" ? cancelVisit({ id }).unwrap() : checkOutVisit({ id }).unwrap();
}
