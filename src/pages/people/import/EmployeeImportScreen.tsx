import { useNavigation } from "@react-navigation/native";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { StatusRow } from "../../../components/StatusRow";
import type { PickedFile } from "../../../services/filePicker";
import { showSuccessToast } from "../../../services/toast";
import { ImportPreview } from "./ImportPreview";
import { TemplateCard } from "./TemplateCard";
import { useEmployeeImport } from "./useEmployeeImport";

export function EmployeeImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview, failure, chooseFile, saveFile } = useEmployeeImport();

  async function handleSave(file: PickedFile): Promise<void> {
    const { newCount } = await saveFile(file);
    showSuccessToast(t("people.import.saved", { count: newCount }));
    navigation.goBack();
  }

  if (preview) {
    return (
      <ImportPreview
        key={preview.file.uri}
        {...preview}
        onChooseFile={chooseFile}
        onSave={() => handleSave(preview.file)}
      />
    );
  }

  return (
    <ScrollScreen
      title={t("people.import.title")}
      subtitle={t("people.import.subtitle")}
      footer={
        <>
          {failure && <Banner tone="danger" title={failure.fileName} message={failure.message} />}
          <Button
            icon={DocumentUpload}
            label={failure ? t("people.import.chooseAnother") : t("people.import.choose")}
            onPress={chooseFile}
          />
        </>
      }
    >
      <TemplateCard />
      <RowGroup>
        <StatusRow
          tone="accent"
          title={t("people.import.previewNote")}
          subtitle={t("people.import.previewNoteHint")}
        />
        <StatusRow
          tone="success"
          title={t("people.import.repeatNote")}
          subtitle={t("people.import.repeatNoteHint")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
