import type { ReactElement } from "react";
import { ProgressRing } from "../../components/ProgressRing";
import type { ReadinessCounts } from "./readinessTotals";

const MIN_SUCCESS_RATIO = 0.8;

export function ReadinessRing({ counts }: { counts: ReadinessCounts }): ReactElement {
  const { clearedCount, employeeCount } = counts;
  return (
    <ProgressRing
      size={84}
      completedCount={clearedCount}
      totalCount={employeeCount}
      color={clearedCount >= employeeCount * MIN_SUCCESS_RATIO ? "success" : "accent"}
    />
  );
}
