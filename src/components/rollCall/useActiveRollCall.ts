import { type RollCallSummary, useListRollCallsQuery } from "../../api/generated";

/** A facility has at most one running roll call, which is its newest. */
export function useActiveRollCall(): RollCallSummary | undefined {
  const { currentData } = useListRollCallsQuery({ limit: 1 });
  return currentData?.items.find(({ endedAt }) => endedAt === null);
}
