import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/Banner";
import { parsePreviewParams, type ReportPreviewParams } from "../previewParams";
import { ResultView } from "./ResultView";

/** The result of the builder's unsaved values. */
export function ReportPreviewScreen({
  route,
}: StaticScreenProps<ReportPreviewParams>): ReactElement {
  const { t } = useTranslation();
  return (
    <ResultView
      source={parsePreviewParams(route.params)}
      banner={<Banner tone="accent" message={t("reports.result.unsaved")} />}
    />
  );
}
