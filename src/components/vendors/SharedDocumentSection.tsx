import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessFailure, Document } from "../../api/generated";
import { Badge } from "../Badge";
import { documentIcons } from "../documents/documentIcons";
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
  const submittedDocuments = documents.filter(({ status }) => status === "submitted");
  const otherDocuments = documents.filter(({ status }) => status !== "submitted");

  return (
    <Section title={title}>
      <RowGroup>
        {missingDocuments.map(({ documentType = "other" }) => (
          <Row
            key={documentType}
            title={t(`documentTypes.${documentType}`)}
            subtitle={t("approvals.documents.missingHint")}
            leading={<IconTile icon={documentIcons[documentType]} tone="neutral" />}
            trailing={<Badge label={t("approvals.documents.missing")} tone="danger" />}
          />
        ))}
        {[...submittedDocuments, ...otherDocuments].map((document) => (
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
            leading={<IconTile icon={documentIcons.other} tone="neutral" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
