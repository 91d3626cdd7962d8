import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import CalendarTick from "iconsax-react-nativejs/dist/esm/CalendarTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import { countDaysBetween, formatDate, getToday } from "../../utils/calendarDates";
import { isInsuranceType } from "../../utils/documentTypes";
import { Columns } from "../Columns";
import { InfoTile } from "../InfoTile";

interface DocumentDatesProps {
  document: Document;
  /** The zone in which days are counted. Default: the device's. */
  timezone?: string;
}

export function DocumentDates({ document, timezone }: DocumentDatesProps): ReactElement {
  const { t } = useTranslation();
  const today = getToday(timezone);

  return (
    <Columns>
      <InfoTile
        icon={Calendar}
        background="surface"
        label={t(
          isInsuranceType(document.type) ? "documents.dates.starts" : "documents.dates.issued",
        )}
        {...describeDate(document.issuedOn, today)}
      />
      <InfoTile
        icon={CalendarTick}
        background="surface"
        label={t(
          document.expiresOn && document.expiresOn < today
            ? "documents.dates.expired"
            : "documents.dates.expires",
        )}
        {...describeDate(document.expiresOn, today)}
      />
    </Columns>
  );
}

function describeDate(date: string | null, today: string): { value: string; detail?: string } {
  if (!date) return { value: i18n.t("documents.dates.none") };
  return { value: formatDate(date), detail: formatDayOffset(countDaysBetween(today, date)) };
}

function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return i18n.t("common.today");
  const dayCount = Math.abs(dayOffset);
  const yearCount = Math.floor(dayCount / 365);
  const duration =
    yearCount >= 2
      ? i18n.t("documents.dates.years", { yearCount })
      : i18n.t("documents.dates.days", { count: dayCount });
  return i18n.t(dayOffset > 0 ? "documents.dates.future" : "documents.dates.past", { duration });
}
