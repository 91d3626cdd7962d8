import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useGetDocumentQuery, useGetDocumentReviewContextQuery } from "../../api/generated";
import { combineQueries, getVisibleData } from "../../api/QueryResult";
import { DocumentViewer } from "../../components/documents/DocumentViewer";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { DocumentDecision } from "./DocumentDecision";
import { DocumentFacts } from "./DocumentFacts";
import { DocumentStatusBanner } from "./DocumentStatusBanner";
import { formatQueuePosition } from "./formatQueuePosition";
import type { ReviewParams } from "./useReviewNavigation";

/** The share of the window's height that the viewer takes. */
const VIEWER_HEIGHT_RATIOS = { phone: 0.44, wide: 0.85 };

export function DocumentReviewScreen({
  route,
}: StaticScreenProps<{ documentId: string } & ReviewParams>): ReactElement {
  const { documentId: id } = route.params;
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const viewerHeight =
    useWindowDimensions().height * VIEWER_HEIGHT_RATIOS[isWideLayout ? "wide" : "phone"];
  const reviewQuery = combineQueries(
    useGetDocumentQuery({ id }),
    useGetDocumentReviewContextQuery({ id }),
  );
  const [loadedDocument, loadedContext] = getVisibleData(reviewQuery) ?? [];
  const decision = loadedDocument && loadedContext && (
    <DocumentDecision document={loadedDocument} context={loadedContext} params={route.params} />
  );

  return (
    <ScrollScreen
      title={
        loadedDocument ? t(`documentTypes.${loadedDocument.type}`) : t("approvals.document.title")
      }
      subtitle={joinDetails(
        loadedDocument?.ownerName,
        loadedContext?.queue && formatQueuePosition(t, loadedContext.queue),
      )}
      isFullWidth
      footer={!isWideLayout && decision}
      onRefresh={reviewQuery.refetch}
    >
      <QueryContent query={reviewQuery} skeleton={{ cardHeights: [320], rowCount: 3 }}>
        {([document, context]) =>
          isWideLayout ? (
            <View style={styles.panes}>
              <View style={styles.viewerPane}>
                <DocumentViewer document={document} height={viewerHeight} />
              </View>
              <View style={styles.decisionPane}>
                <DocumentStatusBanner document={document} />
                <DocumentFacts document={document} context={context} />
                <View style={styles.decision}>{decision}</View>
              </View>
            </View>
          ) : (
            <>
              <DocumentStatusBanner document={document} />
              <DocumentViewer document={document} height={viewerHeight} />
              <DocumentFacts document={document} context={context} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: "row", gap: spacing.gutter },
  viewerPane: { flex: 3 },
  decisionPane: { flex: 2, minWidth: 320, gap: spacing.gap },
  decision: { gap: spacing.gap, marginTop: "auto" },
});
