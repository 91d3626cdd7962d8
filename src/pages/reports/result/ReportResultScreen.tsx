import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetReportQuery } from "../../../api/generated";
import { getVisibleData } from "../../../api/QueryResult";
import { Banner } from "../../../components/Banner";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { formatDateTime } from "../../../utils/instants";
import { ResultView } from "./ResultView";

export function ReportResultScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactElement {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useFacilityTimezone();
  const report = getVisibleData(useGetReportQuery({ id: reportId }));

  return (
    <ResultView
      source={{ id: reportId }}
      onEdit={() => navigation.navigate("ReportBuilder", { reportId })}
      banner={
        report?.lastFailedAt && (
          <Banner
            tone="danger"
            title={t("reports.delivery.failed", {
              time: formatDateTime(report.lastFailedAt, timezone),
            })}
            message={t("reports.delivery.failedMessage", {
              recipients: report.failedRecipients.join(", "),
            })}
          />
        )
      }
    />
  );
}
