import type { StaticScreenProps } from "@react-navigation/native";
import { CameraType } from "expo-image-picker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetEmployeeQuery } from "../../api/generated";
import { getVisibleData } from "../../api/QueryResult";
import { Button } from "../../components/Button";
import { FormError } from "../../components/form/FormError";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useMembership } from "../../hooks/useMembership";
import type { PickedFile } from "../../services/filePicker";
import { DeletePortraitButton } from "./DeletePortraitButton";
import { PhotoPermissionPrompt } from "./PhotoPermissionPrompt";
import { PortraitGuide } from "./PortraitGuide";
import { SavePortraitButton } from "./SavePortraitButton";
import { sourceIcons } from "./sourceIcons";
import { useFileSelection } from "./useFileSelection";

export function PortraitCaptureScreen({
  route,
}: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const employeeQuery = useGetEmployeeQuery({ id: employeeId });
  const employee = getVisibleData(employeeQuery);
  const cameraType = useMembership().role === "employee" ? CameraType.front : CameraType.back;
  const [newPhoto, setNewPhoto] = useState<PickedFile | null>(null);
  const { selectFile, deniedSource, errorMessage } = useFileSelection({
    formKey: `portrait/${employeeId}`,
    photoOptions: { cameraType, allowsEditing: true, aspect: [1, 1] },
    onSelect: setNewPhoto,
  });

  const captureActions = (
    <>
      {deniedSource && <PhotoPermissionPrompt source={deniedSource} />}
      <FormError message={errorMessage} />
      <Button
        label={t("documents.picker.sources.camera")}
        icon={sourceIcons.camera}
        onPress={() => selectFile("camera")}
      />
      <Button
        label={t("documents.picker.sources.library")}
        variant="surface"
        onPress={() => selectFile("library")}
      />
    </>
  );
  const previewActions = employee && newPhoto && (
    <>
      <SavePortraitButton employee={employee} photo={newPhoto} />
      <Button
        label={t("documents.portrait.retake")}
        variant="surface"
        onPress={() => setNewPhoto(null)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t("documents.portrait.title")}
      subtitle={employee?.fullName}
      actions={
        employee?.portraitId && !newPhoto && <DeletePortraitButton employeeId={employeeId} />
      }
      footer={employee && (previewActions ?? captureActions)}
    >
      <QueryContent query={employeeQuery} skeleton={{ cardHeights: [320], rowCount: 3 }}>
        {(loadedEmployee) => <PortraitGuide employee={loadedEmployee} newPhoto={newPhoto} />}
      </QueryContent>
    </ScrollScreen>
  );
}
