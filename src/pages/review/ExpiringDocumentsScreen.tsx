import { useNavigation } from "@react-navigation/native";
import CalendarTick from "iconsax-react-nativejs/dist/esm/CalendarTick";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExpiringDocument } from "../../api/generated";
import { useExpiringDocumentList } from "../../api/lists/reviews";
import { Badge } from "../../components/Badge";
import { documentIcons } from "../../components/documents/documentIcons";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { WrapRow } from "../../components/WrapRow";
import { sizes } from "../../theme/tokens";
import { formatDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";

const URGENT_DAYS_LEFT = 7;

export function ExpiringDocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const documentList = useExpiringDocumentList();

  return (
    <ListScreen
      title={t("approvals.expiring.title")}
      subtitle={t("approvals.expiring.subtitle")}
      list={documentList}
      renderItem={(document) => <ExpiringDocumentRow document={document} />}
      emptyState={
        <EmptyState
          icon={CalendarTick}
          tone="success"
          title={t("approvals.expiring.emptyTitle")}
          message={t("approvals.expiring.emptyMessage")}
        />
      }
    />
  );
}

function ExpiringDocumentRow({ document }: { document: ExpiringDocument }): ReactElement {
  const { ownerType, ownerName, vendorName, expiresOn, daysLeft } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowCard
      title={t(`documentTypes.${document.type}`)}
      subtitle={joinDetails(ownerType === "employee" && ownerName, vendorName)}
      leading={<IconTile icon={documentIcons[document.type]} size={sizes.touchTarget} />}
      onPress={() =>
        navigation.navigate("DocumentReview", { documentId: document.id, afterDecision: "back" })
      }
    >
      <WrapRow>
        <Badge
          label={joinDetails(
            t("approvals.expiring.daysLeft", { count: daysLeft }),
            formatDate(expiresOn, "monthDay"),
          )}
          tone={daysLeft <= URGENT_DAYS_LEFT ? "danger" : "warning"}
          icon={Clock}
        />
        {document.hasSubmittedRenewal && (
          <Badge label={t("approvals.expiring.renewalSubmitted")} tone="accent" />
        )}
      </WrapRow>
    </RowCard>
  );
}
