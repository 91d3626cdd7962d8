import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PermissionPrompt } from "../../components/states/PermissionPrompt";
import type { PhotoSource } from "../../services/photoPicker";
import { sourceIcons } from "./sourceIcons";

export function PhotoPermissionPrompt({ source }: { source: PhotoSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionPrompt
      icon={sourceIcons[source]}
      title={t(`documents.picker.deniedTitle.${source}`)}
      message={t(`documents.picker.deniedMessage.${source}`)}
    />
  );
}
