import Export from "iconsax-react-nativejs/dist/esm/Export";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportSource } from "../../../api/lists/reports";
import { EmailReportSheet } from "../../../components/reports/EmailReportSheet";
import { REPORT_TEMPLATES } from "../../../components/reports/reportTemplates";
import { useReportOutputs } from "../../../components/reports/useReportOutputs";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { getToday } from "../../../utils/calendarDates";
import { ToolbarButton } from "./ToolbarButton";

interface ExportButtonProps {
  /** Undefined means every location. */
  locationId: string | undefined;
}

/** Exports the people on site as an unsaved live report, so it is for facility admins only. */
export function ExportButton({ locationId }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const today = getToday(useFacilityTimezone());
  const name = t("reports.templates.realtime.name");
  const source: ReportSource = {
    ...REPORT_TEMPLATES.realtime,
    name,
    locationIds: locationId ? [locationId] : [],
  };
  const { outputs, emailSheet } = useReportOutputs(source, `${name} ${today}`);

  return (
    <>
      <ToolbarButton icon={Export} label={t("live.export")} onPress={menu.open} />
      <MenuSheet control={menu} title={name} items={outputs} />
      <EmailReportSheet control={emailSheet} source={source} />
    </>
  );
}
