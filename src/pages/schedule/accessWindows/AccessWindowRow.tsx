import { useNavigation } from "@react-navigation/native";
import type { Icon } from "iconsax-react-nativejs";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Moon from "iconsax-react-nativejs/dist/esm/Moon";
import Sun1 from "iconsax-react-nativejs/dist/esm/Sun1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessWindow } from "../../../api/generated";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { WrapRow } from "../../../components/WrapRow";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { i18n } from "../../../i18n/i18n";
import { formatDailyHours, formatWeekdays } from "../../../utils/accessHours";
import { formatDate, getToday } from "../../../utils/calendarDates";
import { joinDetails } from "../../../utils/text";
import { isAllDay, isOvernight } from "./dailyHours";

export function AccessWindowRow({ accessWindow }: { accessWindow: AccessWindow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, days, locationName, groupName } = accessWindow;
  const badges = listBadges(accessWindow, getToday(useFacilityTimezone()));

  return (
    <Row
      title={formatDailyHours(accessWindow)}
      subtitle={joinDetails(
        formatWeekdays(days),
        locationName,
        groupName ?? t("schedule.everyone"),
      )}
      leading={<IconTile icon={getHoursIcon(accessWindow)} />}
      onPress={() => navigation.navigate("AccessWindowEditor", { accessWindowId: id })}
    >
      {badges.length > 0 && (
        <WrapRow>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </WrapRow>
      )}
    </Row>
  );
}

function getHoursIcon(accessWindow: AccessWindow): Icon {
  if (isAllDay(accessWindow)) return Clock;
  return isOvernight(accessWindow) ? Moon : Sun1;
}

function listBadges(accessWindow: AccessWindow, today: string): BadgeProps[] {
  const { fromDate, toDate } = accessWindow;
  if (toDate && toDate < today) return [{ ...buildDateBadge("endedOn", toDate), tone: "danger" }];

  const badges: BadgeProps[] = [];
  if (isOvernight(accessWindow)) {
    badges.push({ label: i18n.t("schedule.accessWindows.overnight"), icon: Moon });
  }
  if (fromDate > today) badges.push({ ...buildDateBadge("startsOn", fromDate), tone: "warning" });
  if (toDate) badges.push(buildDateBadge("endsOn", toDate));
  return badges;
}

function buildDateBadge(key: "startsOn" | "endsOn" | "endedOn", date: string): BadgeProps {
  return {
    label: i18n.t(`schedule.accessWindows.${key}`, { date: formatDate(date) }),
    icon: Calendar,
  };
}
