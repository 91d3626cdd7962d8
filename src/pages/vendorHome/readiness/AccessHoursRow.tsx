import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessWindow, VendorFacility } from "../../../api/generated";
import { useCompleteList } from "../../../api/listQueries";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/sheets/Sheet";
import { EmptyState } from "../../../components/states/EmptyState";
import { QueryContent } from "../../../components/states/QueryContent";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { formatAccessHours } from "../../../utils/accessHours";
import { formatDate, getToday } from "../../../utils/calendarDates";
import { joinDetails } from "../../../utils/text";

/** The vendor's current and future access hours at `facility`, listed in full in a sheet. */
export function AccessHoursRow({ facility }: { facility: VendorFacility }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const list = useCompleteList<AccessWindow>({
    url: "/access-windows",
    entityTypes: ["access_window", "location", "group"],
  });
  const today = getToday(facility.timezone);
  const accessWindows = (list.currentData ?? []).filter(
    ({ facilityId, toDate }) => facilityId === facility.facilityId && (!toDate || toDate >= today),
  );
  const [firstHours = t("vendorHome.hours.none"), ...otherHours] = new Set(
    accessWindows.map(formatAccessHours),
  );
  const summary = joinDetails(
    firstHours,
    otherHours.length > 0 && t("vendorHome.hours.more", { otherCount: otherHours.length }),
  );

  function describeScope({ locationName, groupName, fromDate, toDate }: AccessWindow): string {
    return joinDetails(
      locationName,
      groupName ?? t("vendorHome.hours.everyone"),
      fromDate > today && t("vendorHome.hours.from", { date: formatDate(fromDate) }),
      toDate && t("vendorHome.hours.until", { date: formatDate(toDate) }),
    );
  }

  return (
    <>
      <Row
        title={t("vendorHome.hours.title")}
        subtitle={list.currentData && summary}
        leading={<IconTile icon={Clock} />}
        onPress={sheet.open}
      />
      <Sheet
        control={sheet}
        title={t("vendorHome.hours.title")}
        subtitle={t("vendorHome.hours.subtitle", { facilityName: facility.name })}
      >
        <QueryContent query={list} skeleton={{ rowCount: 2 }}>
          {() =>
            accessWindows.length === 0 ? (
              <EmptyState
                icon={Clock}
                title={t("vendorHome.hours.none")}
                message={t("vendorHome.hours.noneMessage")}
              />
            ) : (
              <RowGroup isPlain>
                {accessWindows.map((accessWindow) => (
                  <Row
                    key={accessWindow.id}
                    title={formatAccessHours(accessWindow)}
                    subtitle={describeScope(accessWindow)}
                    leading={<IconTile icon={Clock} />}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryContent>
      </Sheet>
    </>
  );
}
