import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Document, Employee } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DocumentViewer } from "../../components/documents/DocumentViewer";
import { Portrait } from "../../components/Portrait";
import { radius, spacing } from "../../theme/tokens";

/** Shares of the window's height, so that both faces are in view at once. */
const HEIGHT_RATIOS = { portrait: 0.19, photoId: 0.32 };

interface IdentityComparisonProps {
  employee: Employee;
  /** Newest first. */
  documents: Document[];
}

/** The portrait that security will see, above the newest photo ID. */
export function IdentityComparison({ employee, documents }: IdentityComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const photoId = documents.find(({ type }) => type === "photo_id");

  return (
    <>
      <Card style={styles.card}>
        <Portrait
          name={employee.fullName}
          portraitId={employee.portraitId}
          size={height * HEIGHT_RATIOS.portrait}
          style={styles.portrait}
        />
        <View style={styles.text}>
          <AppText variant="button">{t("approvals.employee.identity")}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(photoId ? "approvals.employee.identityHint" : "approvals.employee.noPhotoId")}
          </AppText>
        </View>
      </Card>
      {photoId && <DocumentViewer document={photoId} height={height * HEIGHT_RATIOS.photoId} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.medium },
  portrait: { borderRadius: radius.iconTile },
  text: { flex: 1, gap: spacing.tight },
});
