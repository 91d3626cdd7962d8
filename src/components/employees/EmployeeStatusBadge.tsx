import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EmployeeStatus } from "../../api/generated";
import type { Tone } from "../../theme/palettes";
import { Badge } from "../Badge";

const STATUS_TONES: Record<EmployeeStatus, Tone> = {
  invited: "neutral",
  pending: "warning",
  approved: "success",
  rejected: "danger",
  disabled: "neutral",
};

interface EmployeeStatusBadgeProps {
  /** The API sends no status to security officers. */
  status: EmployeeStatus | undefined;
}

export function EmployeeStatusBadge({ status }: EmployeeStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!status) return null;
  return <Badge label={t(`people.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
