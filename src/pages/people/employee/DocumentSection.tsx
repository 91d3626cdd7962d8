import { useNavigation } from "@react-navigation/native";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "../../../api/generated";
import { DocumentRow } from "../../../components/documents/DocumentRow";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Section } from "../../../components/Section";

interface DocumentSectionProps {
  employeeId: string;
  documents: Document[];
}

export function DocumentSection({ employeeId, documents }: DocumentSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openUpload = (): void =>
    navigate("DocumentUpload", { ownerType: "employee", ownerId: employeeId });

  return (
    <Section
      title={t("people.detail.documents")}
      action={{ label: t("common.add"), onPress: openUpload }}
    >
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigate("DocumentDetail", { documentId: document.id })}
          />
        ))}
        {documents.length === 0 && (
          <Row
            title={t("people.detail.uploadFirst")}
            subtitle={t("people.detail.uploadFirstHint")}
            leading={<IconTile icon={DocumentUpload} />}
            onPress={openUpload}
          />
        )}
      </RowGroup>
    </Section>
  );
}
