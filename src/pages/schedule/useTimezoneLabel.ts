import { useTranslation } from "react-i18next";
import { useFacilityTimezone } from "../../hooks/useMembership";

/** "New York time" for a facility in America/New_York. */
export function useTimezoneLabel(): string {
  const { t } = useTranslation();
  const city = useFacilityTimezone().replace(/.*\//, "").replaceAll("_", " ");
  return t("schedule.timezone", { city });
}
