import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "../../components/FilterChips";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { AccessWindowsView } from "./accessWindows/AccessWindowsView";
import { BookingsView } from "./bookings/BookingsView";

const VIEW_NAMES = ["accessWindows", "bookings"] as const;

export type ScheduleParams = { view?: (typeof VIEW_NAMES)[number] } | undefined;

export function ScheduleScreen({ route }: StaticScreenProps<ScheduleParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const viewName = route.params?.view ?? "accessWindows";
  const viewSwitch = (
    <FilterChips
      label={t("schedule.title")}
      options={VIEW_NAMES.map((name) => ({ value: name, label: t(`schedule.${name}.title`) }))}
      value={viewName}
      onChange={(view) => navigation.setParams({ view })}
    />
  );

  return viewName === "accessWindows" ? (
    <AccessWindowsView viewSwitch={viewSwitch} />
  ) : (
    <BookingsView viewSwitch={viewSwitch} />
  );
}
