import Global from "iconsax-react-nativejs/dist/esm/Global";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useListTimeZonesQuery } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { FieldBinding } from "../../hooks/useForm";
import { useLocale } from "../../hooks/useLocale";
import { formatZoneTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";
import { SelectField } from "../form/SelectField";

const CLOCK_INTERVAL_MS = 30_000;

/** Listed before the alphabetical rest. */
const COMMON_TIME_ZONES = [
  "America/New_York",
  "America/Chicago",
  "America/Denver",
  "America/Phoenix",
  "America/Los_Angeles",
  "America/Mexico_City",
];

/** The server supplies the zones, because Hermes has no `Intl.supportedValuesOf`. */
export function TimeZoneField(binding: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const { data: page, isError } = useListTimeZonesQuery({ locale: useLocale() });

  const options = useMemo(() => {
    const timeZonesById = new Map(page?.items.map((timeZone) => [timeZone.id, timeZone]));
    const orderedIds = new Set([binding.value, ...COMMON_TIME_ZONES, ...timeZonesById.keys()]);
    return [...orderedIds].map((id) => {
      const timeZone = timeZonesById.get(id);
      const label = timeZone
        ? joinDetails(timeZone.city, timeZone.name)
        : formatZoneTime(currentTime, id);
      return { value: id, label };
    });
  }, [binding.value, currentTime, page]);

  return (
    <SelectField
      {...binding}
      label={t("settings.facility.timezone")}
      hint={
        isError && !page
          ? t("settings.facility.timezonesUnavailable")
          : t("settings.facility.timezoneHint")
      }
      icon={Global}
      options={options}
    />
  );
}
