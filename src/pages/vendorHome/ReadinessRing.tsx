import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { IconTile } from "../../components/IconTile";
import { ProgressRing } from "../../components/ProgressRing";
import type { ReadinessCounts } from "./readinessTotals";

const SIZE = 84;
const MIN_SUCCESS_RATIO = 0.8;

export function ReadinessRing({ counts }: { counts: ReadinessCounts }): ReactElement {
  const { clearedCount, employeeCount } = counts;
  if (employeeCount === 0) return <IconTile icon={Buildings2} size={SIZE} />;
  return (
    <ProgressRing
      size={SIZE}
      completedCount={clearedCount}
      totalCount={employeeCount}
      color={clearedCount >= employeeCount * MIN_SUCCESS_RATIO ? "success" : "accent"}
    />
  );
}
