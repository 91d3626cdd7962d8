import Lock from "iconsax-react-nativejs/dist/esm/Lock";
import PauseCircle from "iconsax-react-nativejs/dist/esm/PauseCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorStatus } from "../../api/generated";
import { Badge, type BadgeProps } from "../Badge";

const STATUS_STYLES: Record<VendorStatus, Omit<BadgeProps, "label">> = {
  pending: { tone: "warning" },
  approved: { tone: "success" },
  denied: { tone: "danger" },
  suspended: { tone: "danger", icon: PauseCircle },
  locked: { tone: "danger", icon: Lock },
};

export function VendorStatusBadge({ status }: { status: VendorStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`approvals.vendorStatus.${status}`)} {...STATUS_STYLES[status]} />;
}
