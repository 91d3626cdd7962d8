import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SavedReport } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { WrapRow } from "../../components/WrapRow";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { formatDateTime } from "../../utils/instants";

/** The next scheduled email, and the result of the last one. */
export function DeliveryBadges({ report }: { report: SavedReport }): ReactElement {
  const { t } = useTranslation();
  const timezone = useFacilityTimezone();
  const { nextRunAt, lastDeliveredAt, lastFailedAt } = report;

  function describeLastEmail(key: "sentOn" | "failedOn", instant: string): string {
    const date = formatDate(getLocalDate(instant, timezone), "monthDay");
    return t(`reports.delivery.${key}`, { date });
  }

  return (
    <WrapRow>
      {nextRunAt ? (
        <Badge
          tone="accent"
          icon={Clock}
          label={t("reports.delivery.next", { time: formatDateTime(nextRunAt, timezone) })}
        />
      ) : (
        <Badge icon={Sms} label={t("reports.delivery.notScheduled")} />
      )}
      {lastFailedAt ? (
        <Badge tone="danger" label={describeLastEmail("failedOn", lastFailedAt)} />
      ) : (
        lastDeliveredAt && (
          <Badge tone="success" label={describeLastEmail("sentOn", lastDeliveredAt)} />
        )
      )}
    </WrapRow>
  );
}
