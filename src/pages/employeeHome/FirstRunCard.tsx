import { useNavigation } from "@react-navigation/native";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Employee } from "../../api/generated";
import { useOwnerDocumentList } from "../../api/lists/documents";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ProgressRing } from "../../components/ProgressRing";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useQueuedDocuments, useQueuedPortraits } from "../../hooks/useQueuedUploads";
import { spacing } from "../../theme/tokens";
import { CardHeading } from "./CardHeading";

/** The steps of an employee who is not submitted to any facility yet. */
export function FirstRunCard({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const documents = useOwnerDocumentList(employee.id).currentData ?? [];
  const queuedDocuments = useQueuedDocuments(employee.id);
  const isPortraitQueued = useQueuedPortraits(employee.id).some(({ error }) => !error);
  const hasPortrait = employee.portraitId !== null || isPortraitQueued;
  const hasPhotoId = [...documents, ...queuedDocuments].some(({ type }) => type === "photo_id");
  const steps = [
    { name: "portrait", icon: Camera, isComplete: hasPortrait },
    { name: "photoId", icon: Personalcard, isComplete: hasPhotoId },
    { name: "facility", icon: Buildings2, isComplete: false },
  ] as const;
  const completedCount = steps.filter(({ isComplete }) => isComplete).length;

  return (
    <Card style={styles.card}>
      <CardHeading
        leading={
          <ProgressRing completedCount={completedCount} totalCount={steps.length} size={60} />
        }
        title={t("checkIn.firstRun.title")}
        subtitle={t("checkIn.firstRun.message")}
      />
      <RowGroup isPlain>
        {steps.map(({ name, icon, isComplete }) => (
          <Row
            key={name}
            leading={
              isComplete ? <IconTile icon={TickCircle} tone="success" /> : <IconTile icon={icon} />
            }
            title={t(`checkIn.firstRun.${name}`)}
            subtitle={
              isComplete
                ? t("common.done")
                : t(`checkIn.firstRun.${name}Hint`, { vendorName: employee.vendorName })
            }
          />
        ))}
      </RowGroup>
      {!hasPortrait && (
        <Button
          label={t("checkIn.firstRun.takePortrait")}
          trailingIcon={Camera}
          onPress={() => navigate("PortraitCapture", { employeeId: employee.id })}
        />
      )}
      {hasPortrait && !hasPhotoId && (
        <Button
          label={t("checkIn.firstRun.uploadPhotoId")}
          trailingIcon={Personalcard}
          onPress={() =>
            navigate("DocumentUpload", {
              ownerType: "employee",
              ownerId: employee.id,
              type: "photo_id",
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});
