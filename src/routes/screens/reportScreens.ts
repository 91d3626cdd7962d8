import { ReportBuilderScreen } from "../../pages/reports/builder/ReportBuilderScreen";
import type { ReportBuilderParams } from "../../pages/reports/builder/reportForm";
import type { ReportPreviewParams } from "../../pages/reports/previewParams";
import { ReportsScreen } from "../../pages/reports/ReportsScreen";
import { ReportPreviewScreen } from "../../pages/reports/result/ReportPreviewScreen";
import { ReportResultScreen } from "../../pages/reports/result/ReportResultScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type ReportParamList = {
  Reports: undefined;
  ReportBuilder: ReportBuilderParams | undefined;
  ReportPreview: ReportPreviewParams;
  ReportResult: { reportId: string };
};

export const reportScreens: ScreenDefinitions<ReportParamList> = {
  Reports: { component: ReportsScreen, roles: ["admin"], tabBar: "always" },
  ReportBuilder: { component: ReportBuilderScreen, roles: ["admin"], tabBar: "wideOnly" },
  ReportPreview: { component: ReportPreviewScreen, roles: ["admin"], tabBar: "wideOnly" },
  ReportResult: { component: ReportResultScreen, roles: ["admin"], tabBar: "always" },
};
