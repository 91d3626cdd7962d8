import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../../api/generated";
import { Columns } from "../../../components/Columns";
import { InfoTile } from "../../../components/InfoTile";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatDate, getLocalDate } from "../../../utils/calendarDates";
import { formatDateTime, formatTime } from "../../../utils/instants";
import { getTimeOnSite } from "../getTimeOnSite";
import { REFRESH_INTERVAL_MS } from "../useLiveBoard";

/** The check-in time and the length of the stay. Nothing for a visit that was never granted. */
export function VisitTimes({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const { state, decidedAt, checkOutAt, timezone } = visit;
  if (decidedAt === null || state === "denied") return null;

  const timeOnSite = getTimeOnSite(decidedAt, checkOutAt ? Date.parse(checkOutAt) : currentTime);
  const checkInDate = getLocalDate(decidedAt, timezone);

  function describeEnd(): string {
    if (!checkOutAt) return t("live.visit.ongoing");
    const formatEnd =
      getLocalDate(checkOutAt, timezone) === checkInDate ? formatTime : formatDateTime;
    return t("live.visit.until", { time: formatEnd(checkOutAt, timezone) });
  }

  return (
    <Columns>
      <InfoTile
        icon={Clock}
        label={t("live.visit.checkedIn")}
        value={formatTime(decidedAt, timezone)}
        detail={formatDate(checkInDate)}
        background="surface"
      />
      <InfoTile
        icon={Timer1}
        label={t("live.visit.timeOnSite")}
        value={t(
          timeOnSite.hours > 0 ? "live.visit.hoursAndMinutes" : "live.visit.minutes",
          timeOnSite,
        )}
        detail={describeEnd()}
        background="surface"
      />
    </Columns>
  );
}
