import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Booking, Location, Resource } from "../../../api/generated";
import { useBookingList } from "../../../api/lists/bookings";
import { useLocationList } from "../../../api/lists/locations";
import { combineQueries } from "../../../api/QueryResult";
import { IconButton } from "../../../components/IconButton";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { getLocalDate } from "../../../utils/calendarDates";
import { joinDetails } from "../../../utils/text";
import { useTimezoneLabel } from "../useTimezoneLabel";
import { DayTimeline } from "./DayTimeline";
import { buildLocalDateTime, getLocalDateTime, getMinuteOffset, MINUTE_MS } from "./localDateTime";
import { NoResourcesState } from "./NoResourcesState";
import { getDefaultSlot, type MinuteRange } from "./timelineLayout";
import { useTimelineSelection } from "./useTimelineSelection";
import { WeekStrip } from "./WeekStrip";

export function BookingsView({ viewSwitch }: { viewSwitch: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useFacilityTimezone();
  const timezoneLabel = useTimezoneLabel();
  const locationSheet = useDisclosure();
  const currentTime = useCurrentTime(MINUTE_MS);
  const today = getLocalDate(currentTime, timezone);
  const [{ date, locationId, startLocal }, setSelection] = useTimelineSelection(today);

  const locationList = useLocationList();
  const locations = (locationList.currentData ?? []).filter(({ active }) => active);
  const location = findDisplayedLocation(locations, locationId);
  const query = combineQueries(useBookingList({ date, locationId: location?.id }), locationList);
  const currentMinute = getMinuteOffset(date, getLocalDateTime(currentTime, timezone));

  function openEditor(
    { start, end }: MinuteRange,
    resourceId = findOnlyResourceId(location),
  ): void {
    navigation.navigate("BookingEditor", {
      resourceId,
      startLocal: buildLocalDateTime(date, start),
      endLocal: buildLocalDateTime(date, end),
    });
  }

  function renderTimeline(bookings: Booking[]): ReactElement {
    const resources = listDisplayedResources(location, bookings);
    if (resources.length === 0) return <NoResourcesState location={location} />;
    return (
      <DayTimeline
        key={`${location?.id}/${date}/${startLocal}`}
        focusedMinute={startLocal === undefined ? undefined : getMinuteOffset(date, startLocal)}
        resources={resources}
        date={date}
        currentMinute={currentMinute}
        bookings={bookings}
        onSelectSlot={openEditor}
      />
    );
  }

  return (
    <ScrollScreen
      title={t("schedule.title")}
      subtitle={joinDetails(location?.name, timezoneLabel)}
      onRefresh={query.refetch}
      actions={
        <>
          {locations.length > 1 && (
            <IconButton
              icon={LocationIcon}
              label={t("schedule.bookings.chooseLocation")}
              onPress={locationSheet.open}
            />
          )}
          {locations.some(hasActiveResource) && (
            <IconButton
              icon={Add}
              variant="primary"
              label={t("schedule.bookings.add")}
              onPress={() => openEditor(getDefaultSlot(currentMinute))}
            />
          )}
        </>
      }
    >
      {viewSwitch}
      <WeekStrip
        selectedDate={date}
        today={today}
        onSelect={(nextDate) => setSelection({ date: nextDate, locationId })}
      />
      <QueryContent query={query} skeleton={{ cardHeights: [440] }}>
        {([bookings]) => renderTimeline(bookings)}
      </QueryContent>
      <OptionSheet
        control={locationSheet}
        title={t("schedule.bookings.chooseLocation")}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={location?.id}
        onChange={(nextLocationId) => setSelection({ date, locationId: nextLocationId })}
      />
    </ScrollScreen>
  );
}

function hasActiveResource({ resources }: Location): boolean {
  return resources.some(({ active }) => active);
}

function findOnlyResourceId(location: Location | undefined): string | undefined {
  const resources = location?.resources.filter(({ active }) => active);
  return resources?.length === 1 ? resources[0]?.id : undefined;
}

function findDisplayedLocation(
  locations: Location[],
  selectedId: string | undefined,
): Location | undefined {
  return (
    locations.find(({ id }) => id === selectedId) ??
    locations.find(hasActiveResource) ??
    locations[0]
  );
}

/** A disabled resource keeps its column on the days on which it has a booking. */
function listDisplayedResources(location: Location | undefined, bookings: Booking[]): Resource[] {
  const bookedIds = new Set(bookings.map(({ resourceId }) => resourceId));
  return (location?.resources ?? []).filter(({ id, active }) => active || bookedIds.has(id));
}
