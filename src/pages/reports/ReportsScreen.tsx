import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import ChartSquare from "iconsax-react-nativejs/dist/esm/ChartSquare";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { SavedReport } from "../../api/generated";
import { useReportList } from "../../api/lists/reports";
import { IconButton } from "../../components/IconButton";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { useDisclosure } from "../../hooks/useDisclosure";
import { ReportCard } from "./ReportCard";
import { ReportMenu } from "./ReportMenu";
import { TemplateSection } from "./TemplateSection";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportList = useReportList();
  // The list recycles its rows, so a menu inside a row could come to act on another report.
  const [menuReport, setMenuReport] = useState<SavedReport>();
  const menu = useDisclosure();
  const createAction = {
    label: t("reports.create"),
    onPress: (): void => navigation.navigate("ReportBuilder"),
  };

  function openMenu(report: SavedReport): void {
    setMenuReport(report);
    menu.open();
  }

  return (
    <>
      <ListScreen
        title={t("reports.title")}
        subtitle={t("reports.subtitle")}
        actions={<IconButton icon={Add} variant="primary" {...createAction} />}
        list={reportList}
        skeleton={{ rowCount: 4 }}
        renderItem={(report) => <ReportCard report={report} onMenuPress={() => openMenu(report)} />}
        emptyState={
          <>
            <EmptyState
              icon={ChartSquare}
              title={t("reports.emptyTitle")}
              message={t("reports.emptyMessage")}
              action={createAction}
            />
            <TemplateSection />
          </>
        }
      />
      {menuReport && <ReportMenu control={menu} report={menuReport} />}
    </>
  );
}
