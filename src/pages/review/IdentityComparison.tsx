import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Document, Employee } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { DocumentViewer } from "../../components/documents/DocumentViewer";
import { Portrait } from "../../components/Portrait";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { radius, spacing } from "../../theme/tokens";

/** Shares of the window's height, so that both faces are in view at once. */
const HEIGHT_RATIOS = { portrait: 0.19, photoId: 0.32 };
const WIDE_HEIGHTS = { portrait: 240, photoId: 350 };

interface IdentityComparisonProps {
  employee: Employee;
  /** Newest first. */
  documents: Document[];
}

/** The portrait that security will see, above or beside the newest photo ID. */
export function IdentityComparison({ employee, documents }: IdentityComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const photoId = documents.find(({ type }) => type === "photo_id");
  const portraitProps = { name: employee.fullName, portraitId: employee.portraitId };

  const caption = (
    <View style={styles.caption}>
      <AppText variant="button">{t("approvals.employee.identity")}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {t(photoId ? "approvals.employee.identityHint" : "approvals.employee.noPhotoId")}
      </AppText>
    </View>
  );

  if (isWideLayout && photoId) {
    return (
      <Columns weights={[2, 3]}>
        <Card style={styles.wideCard}>
          <Portrait {...portraitProps} size={WIDE_HEIGHTS.portrait} style={styles.widePortrait} />
          {caption}
        </Card>
        <DocumentViewer document={photoId} height={WIDE_HEIGHTS.photoId} />
      </Columns>
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <Portrait
          {...portraitProps}
          size={height * HEIGHT_RATIOS.portrait}
          style={styles.portrait}
        />
        {caption}
      </Card>
      {photoId && <DocumentViewer document={photoId} height={height * HEIGHT_RATIOS.photoId} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.medium },
  portrait: { borderRadius: radius.iconTile },
  wideCard: { flexGrow: 1, padding: spacing.medium },
  widePortrait: { width: "100%", borderRadius: radius.iconTile },
  caption: { flexShrink: 1, gap: spacing.tight },
});
