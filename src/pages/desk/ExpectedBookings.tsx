import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpcomingBookingList } from "../../api/lists/bookings";
import { IconTile } from "../../components/IconTile";
import { resourceIcons } from "../../components/resourceIcons";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { formatBookingTime } from "../../utils/formatBookingTime";
import { joinDetails } from "../../utils/text";

const BOOKING_COUNT = 3;

/** A booking that ends causes no event, so only a refetch removes it. */
const POLLING_INTERVAL_MS = 60_000;

export function ExpectedBookings(): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: bookings = [] } = useUpcomingBookingList(
    { hasAssignee: true, limit: BOOKING_COUNT },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  if (bookings.length === 0) return null;

  return (
    <Section title={t("desk.sections.expected")}>
      <RowGroup>
        {bookings.map((booking) => (
          <Row
            key={booking.id}
            title={booking.vendorName ?? booking.facilityName}
            subtitle={joinDetails(booking.label, formatBookingTime(booking, booking.timezone))}
            leading={<IconTile icon={resourceIcons[booking.kind]} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
