import { useNavigation } from "@react-navigation/native";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessFailure, Document } from "../../api/generated";
import { Badge } from "../Badge";
import { DocumentRow } from "../documents/DocumentRow";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";

interface SharedDocumentSectionProps {
  title: string;
  documents: Document[];
  /** The owner's failures. Each `document_missing` among them gets a row. */
  failures: AccessFailure[];
}

/** The documents that one vendor or employee has shared with the admin's facility. */
export function SharedDocumentSection({
  title,
  documents,
  failures,
}: SharedDocumentSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingDocuments = failures.filter(({ code }) => code === "document_missing");
  const placeholderIcon = <IconTile icon={DocumentText} tone="neutral" />;

  return (
    <Section title={title}>
      <RowGroup>
        {missingDocuments.map(({ documentType = "other" }) => (
          <Row
            key={documentType}
            title={t(`documentTypes.${documentType}`)}
            subtitle={t("approvals.documents.missingHint")}
            leading={placeholderIcon}
            trailing={<Badge label={t("approvals.documents.missing")} tone="danger" />}
          />
        ))}
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() =>
              navigation.navigate("DocumentReview", {
                documentId: document.id,
                afterDecision: "back",
              })
            }
          />
        ))}
        {documents.length === 0 && missingDocuments.length === 0 && (
          <Row
            title={t("approvals.documents.emptyTitle")}
            subtitle={t("approvals.documents.emptyMessage")}
            leading={placeholderIcon}
          />
        )}
      </RowGroup>
    </Section>
  );
}
