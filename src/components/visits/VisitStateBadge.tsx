import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import Logout from "iconsax-react-nativejs/dist/esm/Logout";
import MinusCirlce from "iconsax-react-nativejs/dist/esm/MinusCirlce";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit, VisitState } from "../../api/generated";
import { Badge, type BadgeProps } from "../Badge";

const STATE_APPEARANCES: Record<VisitState, Omit<BadgeProps, "label">> = {
  requested: { tone: "warning" },
  granted: { tone: "success" },
  denied: { tone: "danger" },
  alarm: { tone: "danger", icon: Danger },
  cancelled: { tone: "neutral", icon: MinusCirlce },
  checked_out: { tone: "neutral", icon: Logout },
  auto_checked_out: { tone: "neutral", icon: Logout },
};

interface VisitStateBadgeProps {
  visit: Pick<Visit, "state" | "cancelReason">;
}

export function VisitStateBadge({
  visit: { state, cancelReason },
}: VisitStateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = cancelReason
    ? t(`access.cancelReasons.${cancelReason}`)
    : t(`access.states.${state}`);
  return <Badge {...STATE_APPEARANCES[state]} label={label} />;
}
