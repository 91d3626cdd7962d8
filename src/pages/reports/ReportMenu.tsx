import { useNavigation } from "@react-navigation/native";
import Copy from "iconsax-react-nativejs/dist/esm/Copy";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type SavedReport, useDeleteReportMutation } from "../../api/generated";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { type MenuItem, MenuSheet } from "../../components/sheets/MenuSheet";
import type { SheetControl } from "../../components/sheets/Sheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";

interface ReportMenuProps {
  control: SheetControl;
  report: SavedReport;
}

export function ReportMenu({ control, report: { id, name } }: ReportMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteSheet = useDisclosure();
  const [deleteReport] = useDeleteReportMutation();

  async function handleDelete(): Promise<void> {
    await deleteReport({ id }).unwrap();
    showSuccessToast(t("reports.deleted"));
  }

  const items: MenuItem[] = [
    {
      icon: Edit2,
      label: t("common.edit"),
      onPress: () => navigation.navigate("ReportBuilder", { reportId: id }),
    },
    {
      icon: Copy,
      label: t("reports.duplicate"),
      onPress: () => navigation.navigate("ReportBuilder", { copiedReportId: id }),
    },
    { icon: Trash, label: t("common.delete"), isDestructive: true, onPress: deleteSheet.open },
  ];

  return (
    <>
      <MenuSheet control={control} title={name} items={items} />
      <ConfirmSheet
        control={deleteSheet}
        title={t("reports.deleteTitle")}
        message={t("reports.deleteMessage", { name })}
        confirmLabel={t("reports.confirmDelete")}
        onConfirm={handleDelete}
      />
    </>
  );
}
