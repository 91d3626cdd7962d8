import { useNavigation } from "@react-navigation/native";
import type { Icon } from "iconsax-react-nativejs";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Moon from "iconsax-react-nativejs/dist/esm/Moon";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import Sun1 from "iconsax-react-nativejs/dist/esm/Sun1";
import type { ReactElement } from "react";
import type { AccessWindow } from "../../../api/generated";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { WrapRow } from "../../../components/WrapRow";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { i18n } from "../../../i18n/i18n";
import { formatDailyHours, formatWeekdays, isAllDay } from "../../../utils/accessHours";
import { formatDate, getToday } from "../../../utils/calendarDates";
import { joinDetails } from "../../../utils/text";
import { isOvernight } from "./dailyHours";

export function AccessWindowRow({ accessWindow }: { accessWindow: AccessWindow }): ReactElement {
  const navigation = useNavigation();
  const { id, days, locationName } = accessWindow;
  const badges = listBadges(accessWindow, getToday(useFacilityTimezone()));

  return (
    <Row
      title={formatDailyHours(accessWindow)}
      subtitle={joinDetails(formatWeekdays(days), locationName)}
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
  const { groupName, fromDate, toDate } = accessWindow;
  const badges: BadgeProps[] = [];

  if (groupName) {
    const label = i18n.t("schedule.accessWindows.groupOnly", { groupName });
    badges.push({ label, icon: Profile2User, tone: "accent" });
  }
  if (isOvernight(accessWindow)) {
    badges.push({ label: i18n.t("schedule.accessWindows.overnight"), icon: Moon });
  }
  if (fromDate > today) badges.push({ ...buildDateBadge("startsOn", fromDate), tone: "warning" });
  if (toDate && toDate >= today) badges.push(buildDateBadge("endsOn", toDate));
  if (toDate && toDate < today)
    badges.push({ ...buildDateBadge("endedOn", toDate), tone: "danger" });
  return badges;
}

function buildDateBadge(key: "startsOn" | "endsOn" | "endedOn", date: string): BadgeProps {
  return {
    label: i18n.t(`schedule.accessWindows.${key}`, { date: formatDate(date) }),
    icon: Calendar,
  };
}
