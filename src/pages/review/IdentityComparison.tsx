import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Document, Employee } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { DocumentViewer } from "../../components/documents/DocumentViewer";
import { IconTile } from "../../components/IconTile";
import { Portrait } from "../../components/Portrait";
import { Section } from "../../components/Section";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { radius, spacing } from "../../theme/tokens";

const PHONE_HEIGHT = 200;
const WIDE_HEIGHT = 320;

interface IdentityComparisonProps {
  employee: Employee;
  /** Newest first. */
  documents: Document[];
}

/** The portrait that security will see, beside the newest photo ID. */
export function IdentityComparison({ employee, documents }: IdentityComparisonProps): ReactElement {
  const { t } = useTranslation();
  const height = useIsWideLayout() ? WIDE_HEIGHT : PHONE_HEIGHT;
  const photoId = documents.find(({ type }) => type === "photo_id");

  return (
    <Section title={t("approvals.employee.identity")}>
      <Columns weights={[2, 3]}>
        <Portrait
          name={employee.fullName}
          portraitId={employee.portraitId}
          size={height}
          style={styles.portrait}
        />
        {photoId ? (
          <DocumentViewer document={photoId} height={height} />
        ) : (
          <Card style={[styles.missingId, { minHeight: height }]}>
            <IconTile icon={Personalcard} tone="neutral" />
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t("approvals.employee.noPhotoId")}
            </AppText>
          </Card>
        )}
      </Columns>
    </Section>
  );
}

const styles = StyleSheet.create({
  portrait: { width: "100%", borderRadius: radius.card },
  missingId: { alignItems: "center", justifyContent: "center", gap: spacing.small },
});
