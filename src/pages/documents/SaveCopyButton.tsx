import Import from "iconsax-react-nativejs/dist/esm/Import";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { useServices } from "../../hooks/useServices";
import { shareFile } from "../../services/fileSharing";
import { buildFileName } from "../../utils/text";

export function SaveCopyButton({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();

  async function saveCopy(): Promise<void> {
    const response = await apiClient.get<ArrayBuffer>(`/documents/${document.id}/file`, {
      responseType: "arraybuffer",
    });
    await shareFile(buildCopyName(document), document.mimeType, new Uint8Array(response.data));
  }

  return <IconButton icon={Import} label={t("documents.detail.saveCopy")} onPress={saveCopy} />;
}

/** `fileName` is the uploader's text, so it may hold characters that a file system refuses. */
function buildCopyName({ fileName, mimeType }: Document): string {
  const extension = mimeType.slice(mimeType.indexOf("/") + 1);
  return buildFileName(fileName.replace(/\.\w+$/, ""), extension);
}
