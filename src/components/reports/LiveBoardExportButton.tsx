import Printer from "iconsax-react-nativejs/dist/esm/Printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportSource } from "../../api/lists/reports";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { getToday } from "../../utils/calendarDates";
import { IconButton } from "../IconButton";
import { MenuSheet } from "../sheets/MenuSheet";
import { EmailReportSheet } from "./EmailReportSheet";
import { REPORT_TEMPLATES } from "./reportTemplates";
import { useReportOutputs } from "./useReportOutputs";

interface LiveBoardExportButtonProps {
  /** Undefined means every location. */
  locationId: string | undefined;
}

/** Exports the people on site as an unsaved live report, so it is for facility admins only. */
export function LiveBoardExportButton({ locationId }: LiveBoardExportButtonProps): ReactElement {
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
      <IconButton icon={Printer} label={t("reports.outputs.liveBoard")} onPress={menu.open} />
      <MenuSheet control={menu} title={name} items={outputs} />
      <EmailReportSheet control={emailSheet} source={source} />
    </>
  );
}
