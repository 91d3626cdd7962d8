import { useNavigation } from "@react-navigation/native";
import UserSquare from "iconsax-react-nativejs/dist/esm/UserSquare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document, Employee } from "../../api/generated";
import { useOwnerDocumentList } from "../../api/lists/documents";
import { Badge } from "../../components/Badge";
import { DocumentRow } from "../../components/documents/DocumentRow";
import { EmployeeStatusBadge } from "../../components/employees/EmployeeStatusBadge";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { formatDate, getLocalDate } from "../../utils/calendarDates";

const MAX_DOCUMENT_COUNT = 3;

export function CredentialsSection({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const documents = useOwnerDocumentList(employee.id).currentData ?? [];
  const { portraitCreatedAt } = employee;
  const portraitDate = portraitCreatedAt && formatDate(getLocalDate(portraitCreatedAt), "monthDay");

  return (
    <Section
      title={t("checkIn.credentials.title")}
      action={{ label: t("common.seeAll"), onPress: () => navigate("DocumentsTab") }}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon={UserSquare} />}
          title={t("checkIn.credentials.portrait")}
          subtitle={portraitDate && t("checkIn.credentials.portraitTaken", { date: portraitDate })}
          trailing={
            employee.portraitId ? (
              <EmployeeStatusBadge status={employee.status} />
            ) : (
              <Badge tone="danger" label={t("checkIn.credentials.portraitMissing")} />
            )
          }
          hasChevron={false}
          onPress={() => navigate("PortraitCapture", { employeeId: employee.id })}
        />
        {omitReplacedDocuments(documents)
          .slice(0, MAX_DOCUMENT_COUNT)
          .map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              hasChevron={false}
              onPress={() => navigate("DocumentDetail", { documentId: document.id })}
            />
          ))}
      </RowGroup>
    </Section>
  );
}

/** Omits a rejected or expired document that has a newer one of its type. `documents` are newest first. */
function omitReplacedDocuments(documents: Document[]): Document[] {
  return documents.filter((document) => {
    const isNewestOfType = document === documents.find(({ type }) => type === document.type);
    return isNewestOfType || (document.status !== "rejected" && document.status !== "expired");
  });
}
