import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import DollarCircle from "iconsax-react-nativejs/dist/esm/DollarCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { type Document, useGetDocumentQuery } from "../../api/generated";
import { getVisibleData } from "../../api/QueryResult";
import { Button } from "../../components/Button";
import { DocumentDates } from "../../components/documents/DocumentDates";
import { DocumentViewer } from "../../components/documents/DocumentViewer";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { formatAmount } from "../../utils/amounts";
import { FacilityStatusSection } from "./FacilityStatusSection";
import { SaveCopyButton } from "./SaveCopyButton";

/** The share of the window's height that the viewer takes. */
const VIEWER_HEIGHT_RATIO = 0.44;

export function DocumentDetailScreen({
  route,
}: StaticScreenProps<{ documentId: string }>): ReactElement {
  const { t } = useTranslation();
  const documentQuery = useGetDocumentQuery({ id: route.params.documentId });
  const document = getVisibleData(documentQuery);

  return (
    <ScrollScreen
      title={document ? t(`documentTypes.${document.type}`) : t("documents.document")}
      subtitle={document?.ownerName}
      actions={document && <SaveCopyButton document={document} />}
      footer={document && <RenewalButton document={document} />}
      onRefresh={documentQuery.refetch}
    >
      <QueryContent query={documentQuery} skeleton={{ cardHeights: [320], rowCount: 3 }}>
        {(loadedDocument) => <DocumentContent document={loadedDocument} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function DocumentContent({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const viewerHeight = useWindowDimensions().height * VIEWER_HEIGHT_RATIO;
  const amount = document.eachOccurrenceAmount;

  return (
    <>
      <DocumentViewer document={document} height={viewerHeight} />
      <DocumentDates document={document} />
      {amount !== null && (
        <RowCard
          title={t("documents.detail.amount", { amount: formatAmount(amount) })}
          leading={<IconTile icon={DollarCircle} />}
        />
      )}
      <FacilityStatusSection document={document} />
    </>
  );
}

function RenewalButton({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownerType, ownerId, type, status } = document;

  return (
    <Button
      label={t(status === "rejected" ? "documents.detail.replace" : "documents.detail.renew")}
      icon={DocumentUpload}
      onPress={() => navigation.navigate("DocumentUpload", { ownerType, ownerId, type })}
    />
  );
}
