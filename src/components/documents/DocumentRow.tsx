import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Document } from "../../api/generated";
import { useMembership } from "../../hooks/useMembership";
import { i18n } from "../../i18n/i18n";
import { countDaysBetween, formatDate, getLocalDate, getToday } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";
import { Badge, type BadgeProps } from "../Badge";
import { IconTile } from "../IconTile";
import { Row, type RowProps } from "../Row";
import { WrapRow } from "../WrapRow";
import { documentIcons } from "./documentIcons";
import { statusTones } from "./statusTones";

const EXPIRY_WARNING_DAYS = 30;
/** At the default text size. In a narrower window the badge moves below the text. */
const MIN_TRAILING_BADGE_WIDTHS = { typeName: 360, ownerName: 560 };

interface DocumentRowProps extends Pick<RowProps, "onPress" | "hasChevron"> {
  document: Document;
  /** For a list with the documents of several owners. */
  hasOwnerName?: boolean;
}

/** A line of a RowGroup. A vendor sees the least favorable of its facilities' statuses. */
export function DocumentRow({
  document,
  hasOwnerName,
  ...rowProps
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { role, timezone } = useMembership();
  const validity = document.reviews[0]?.validity;
  const typeName = t(`documentTypes.${document.type}`);
  const dateText = describeDates(document, timezone ?? undefined);
  const badge = (
    <Badge {...getBadge(document, getToday(timezone ?? undefined), role === "admin")} />
  );
  const { width, fontScale } = useWindowDimensions();
  const isBadgeTrailing =
    width / fontScale >= MIN_TRAILING_BADGE_WIDTHS[hasOwnerName ? "ownerName" : "typeName"];

  return (
    <Row
      title={hasOwnerName ? document.ownerName : typeName}
      subtitle={joinDetails(hasOwnerName && typeName, dateText)}
      leading={
        <IconTile
          icon={documentIcons[document.type]}
          tone={validity === "expired" ? "neutral" : "accent"}
        />
      }
      trailing={isBadgeTrailing && badge}
      {...rowProps}
    >
      {!isBadgeTrailing && <WrapRow>{badge}</WrapRow>}
    </Row>
  );
}

function describeDates(
  { issuedOn, expiresOn, createdAt }: Document,
  timezone: string | undefined,
): string {
  const today = getToday(timezone);
  const formatShortDate = (date: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "monthDay" : "full");

  if (issuedOn && issuedOn > today)
    return i18n.t("documents.row.starts", { date: formatShortDate(issuedOn) });
  if (!expiresOn) {
    return i18n.t("documents.row.uploaded", {
      date: formatShortDate(getLocalDate(createdAt, timezone)),
    });
  }
  const date = formatShortDate(expiresOn);
  return i18n.t(expiresOn < today ? "documents.row.ended" : "documents.row.ends", { date });
}

function getBadge(
  { reviews, expiresOn }: Document,
  today: string,
  isReviewer: boolean,
): BadgeProps {
  const validity = reviews[0]?.validity;
  if (!validity) return { label: i18n.t("documents.notShared") };
  if (validity === "submitted" && isReviewer)
    return { label: i18n.t("documents.row.review"), tone: "accent" };

  const daysLeft = expiresOn ? countDaysBetween(today, expiresOn) : Infinity;
  if (validity === "valid" && daysLeft <= EXPIRY_WARNING_DAYS) {
    const label =
      daysLeft > 0
        ? i18n.t("documents.row.daysLeft", { count: daysLeft })
        : i18n.t("documents.row.lastDay");
    return { label, tone: "warning" };
  }
  return { label: i18n.t(`documents.validity.${validity}`), tone: statusTones[validity] };
}
