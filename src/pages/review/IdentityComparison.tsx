import Maximize4 from "iconsax-react-nativejs/dist/esm/Maximize4";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Document, Employee } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { documentIcons } from "../../components/documents/documentIcons";
import { DocumentPage } from "../../components/documents/DocumentPage";
import { FullScreenViewer } from "../../components/documents/FullScreenViewer";
import { IconButton } from "../../components/IconButton";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

const PHONE_HEIGHT = 168;
const WIDE_HEIGHT = 300;

interface IdentityComparisonProps {
  employee: Employee;
  /** Newest first. */
  documents: Document[];
}

/** The portrait that security will see, beside the newest photo ID. */
export function IdentityComparison({ employee, documents }: IdentityComparisonProps): ReactElement {
  const { t } = useTranslation();
  const fullScreen = useDisclosure();
  const height = useIsWideLayout() ? WIDE_HEIGHT : PHONE_HEIGHT;
  const photoId = documents.find(({ type }) => type === "photo_id");

  return (
    <Card style={styles.card}>
      <Columns weights={[3, 5]}>
        <Portrait
          name={employee.fullName}
          portraitId={employee.portraitId}
          size={height}
          style={styles.portrait}
        />
        <PhotoIdPreview photoId={photoId} height={height} onPress={fullScreen.open} />
      </Columns>
      <Row
        title={t("approvals.employee.identity")}
        subtitle={t("approvals.employee.identityHint")}
        trailing={
          photoId && (
            <IconButton
              icon={Maximize4}
              label={t("documents.viewer.open")}
              variant="accent"
              onPress={fullScreen.open}
            />
          )
        }
      />
      {photoId && fullScreen.isOpen && (
        <FullScreenViewer document={photoId} initialPageNumber={1} onClose={fullScreen.close} />
      )}
    </Card>
  );
}

interface PhotoIdPreviewProps {
  photoId: Document | undefined;
  height: number;
  onPress: () => void;
}

function PhotoIdPreview({ photoId, height, onPress }: PhotoIdPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(height);
  const maxSize = { width: width - 2 * spacing.small, height: height - 2 * spacing.small };

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.preview, { minHeight: height, backgroundColor: colors.input }]}
    >
      {photoId ? (
        <DocumentPage
          key={photoId.id}
          document={photoId}
          pageNumber={1}
          maxSize={maxSize}
          onPress={onPress}
        />
      ) : (
        <>
          <AppIcon icon={documentIcons.photo_id} color="textSecondary" size={28} />
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t("approvals.employee.noPhotoId")}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.medium, paddingBottom: 0 },
  portrait: { width: "100%", borderRadius: radius.iconTile },
  preview: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    borderRadius: radius.iconTile,
    overflow: "hidden",
  },
});
