import DocumentDownload from "iconsax-react-nativejs/dist/esm/DocumentDownload";
import Export from "iconsax-react-nativejs/dist/esm/Export";
import Printer from "iconsax-react-nativejs/dist/esm/Printer";
import SmsTracking from "iconsax-react-nativejs/dist/esm/SmsTracking";
import { useTranslation } from "react-i18next";
import { buildOutputRequest, type ReportSource } from "../../api/lists/reports";
import { useCsvExport } from "../../hooks/useCsvExport";
import { type Disclosure, useDisclosure } from "../../hooks/useDisclosure";
import { useServices } from "../../hooks/useServices";
import { printHtml, shareHtmlAsPdf } from "../../services/printing";
import { buildFileName } from "../../utils/text";
import type { MenuItem } from "../sheets/MenuSheet";

interface ReportOutputs {
  outputs: MenuItem[];
  /** The `control` of the EmailReportSheet that the caller renders. */
  emailSheet: Disclosure;
}

/** The actions that export a report. `fileTitle` becomes the name of its CSV and PDF files. */
export function useReportOutputs(source: ReportSource, fileTitle: string): ReportOutputs {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const exportCsv = useCsvExport();
  const emailSheet = useDisclosure();

  async function fetchPrintHtml(): Promise<string> {
    const { path, params } = buildOutputRequest(source, "print");
    const response = await apiClient.get<string>(path, { params });
    return response.data;
  }

  const outputs: MenuItem[] = [
    {
      icon: DocumentDownload,
      label: t("reports.outputs.csv"),
      description: t("reports.outputs.csvHint"),
      onPress: () => exportCsv({ ...buildOutputRequest(source, "csv"), title: fileTitle }),
    },
    {
      icon: Export,
      label: t("reports.outputs.pdf"),
      description: t("reports.outputs.pdfHint"),
      onPress: async () => shareHtmlAsPdf(await fetchPrintHtml(), buildFileName(fileTitle, "pdf")),
    },
    {
      icon: Printer,
      label: t("common.print"),
      description: t("reports.outputs.printHint"),
      onPress: async () => printHtml(await fetchPrintHtml()),
    },
    {
      icon: SmsTracking,
      label: t("reports.outputs.email"),
      description: t("reports.outputs.emailHint"),
      onPress: emailSheet.open,
    },
  ];
  return { outputs, emailSheet };
}
