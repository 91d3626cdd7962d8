import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "../../components/FilterChips";
import { AccessWindowsView } from "./accessWindows/AccessWindowsView";
import { BookingsView } from "./bookings/BookingsView";

const VIEW_NAMES = ["accessWindows", "bookings"] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>("accessWindows");
  const viewSwitch = (
    <FilterChips
      label={t("schedule.title")}
      options={VIEW_NAMES.map((name) => ({ value: name, label: t(`schedule.${name}.title`) }))}
      value={viewName}
      onChange={setViewName}
    />
  );

  return viewName === "accessWindows" ? (
    <AccessWindowsView viewSwitch={viewSwitch} />
  ) : (
    <BookingsView viewSwitch={viewSwitch} />
  );
}
