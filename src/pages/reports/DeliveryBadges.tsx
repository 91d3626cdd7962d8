import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SavedReport } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { WrapRow } from "../../components/WrapRow";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { formatDateTime } from "../../utils/instants";

/** The next scheduled email, and the result of the last one. */
export function DeliveryBadges({ report }: { report: SavedReport }): ReactElement {
  const { t } = useTranslation();
  const timezone = useFacilityTimezone();
  const { nextRunAt, lastDeliveredAt, lastFailedAt } = report;

  function buildLabel(key: "next" | "last" | "failed", instant: string): string {
    return t(`reports.delivery.${key}`, { time: formatDateTime(instant, timezone) });
  }

  return (
    <WrapRow>
      {nextRunAt ? (
        <Badge tone="accent" icon={Clock} label={buildLabel("next", nextRunAt)} />
      ) : (
        <Badge icon={Sms} label={t("reports.delivery.notScheduled")} />
      )}
      {lastFailedAt ? (
        <Badge tone="danger" label={buildLabel("failed", lastFailedAt)} />
      ) : (
        lastDeliveredAt && <Badge tone="success" label={buildLabel("last", lastDeliveredAt)} />
      )}
    </WrapRow>
  );
}
