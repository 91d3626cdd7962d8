import { useNavigation } from "@react-navigation/native";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import UserSquare from "iconsax-react-nativejs/dist/esm/UserSquare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../api/getErrorMessage";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useAppDispatch } from "../../redux/hooks";
import type { QueuedUpload } from "../../redux/queue/QueuedRequest";
import { dequeueRequests } from "../../redux/queue/queueThunks";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { WrapRow } from "../WrapRow";
import { documentIcons } from "./documentIcons";
import { UploadProgress } from "./UploadProgress";

export function UploadRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const removeSheet = useDisclosure();
  const { id, ownerId, error } = upload;
  const isDocument = upload.kind === "document";

  function removeUpload(): Promise<void> {
    return dispatch(dequeueRequests([upload]));
  }

  function chooseAnotherFile(): void {
    if (!isDocument) return navigation.navigate("PortraitCapture", { employeeId: ownerId });
    navigation.navigate("DocumentUpload", {
      ownerType: upload.fields.ownerType,
      ownerId,
      refusedUploadId: id,
    });
  }

  return (
    <View style={styles.container}>
      <Row
        title={
          isDocument ? t(`documentTypes.${upload.fields.type}`) : t("documents.portrait.title")
        }
        subtitle={joinDetails(upload.ownerName, isDocument && upload.file.name)}
        leading={<IconTile icon={isDocument ? documentIcons[upload.fields.type] : UserSquare} />}
        trailing={
          !error && (
            <IconButton icon={Trash} label={t("common.remove")} onPress={removeSheet.open} />
          )
        }
      />
      {error ? (
        <>
          <Banner tone="danger" message={getErrorMessage(error)} />
          <WrapRow style={styles.actions}>
            <Button
              label={t("common.remove")}
              variant="secondary"
              isCompact
              onPress={removeUpload}
              style={styles.action}
            />
            <Button
              label={t("documents.queue.chooseAnother")}
              isCompact
              onPress={chooseAnotherFile}
              style={styles.action}
            />
          </WrapRow>
        </>
      ) : (
        <UploadProgress uploadId={id} />
      )}
      <ConfirmSheet
        control={removeSheet}
        title={t("documents.queue.removeTitle")}
        message={t("documents.queue.removeMessage")}
        confirmLabel={t("common.remove")}
        onConfirm={removeUpload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 14 },
  actions: { marginTop: spacing.gap },
  action: { flexGrow: 1 },
});
