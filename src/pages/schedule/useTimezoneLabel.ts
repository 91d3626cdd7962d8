import { useListTimeZonesQuery } from "../../api/generated";
import { useLocale } from "../../hooks/useLocale";
import { useFacilityTimezone } from "../../hooks/useMembership";

/** "Eastern Time" for a facility in America/New_York. Undefined until the names have loaded. */
export function useTimezoneLabel(): string | undefined {
  const timezone = useFacilityTimezone();
  const { data: page } = useListTimeZonesQuery({ locale: useLocale() });
  return page?.items.find(({ id }) => id === timezone)?.name;
}
