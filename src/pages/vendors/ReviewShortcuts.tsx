import { useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetReviewCountsQuery } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { sizes } from "../../theme/tokens";
import { formatCount } from "../../utils/formatCount";

/** Links to the review queue and the expiring paperwork, each while it has entries. */
export function ReviewShortcuts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingCount = 0, expiringCount = 0 } = useGetReviewCountsQuery().currentData ?? {};
  if (pendingCount === 0 && expiringCount === 0) return null;

  return (
    <RowGroup>
      {pendingCount > 0 && (
        <Row
          title={t("approvals.queue.itemCount", {
            count: pendingCount,
            countText: formatCount(pendingCount),
          })}
          subtitle={t("approvals.queue.subtitle")}
          leading={<IconTile icon={DocumentText} size={sizes.touchTarget} />}
          onPress={() => navigation.navigate("ReviewQueue")}
        />
      )}
      {expiringCount > 0 && (
        <Row
          title={t("approvals.expiring.documentCount", {
            count: expiringCount,
            countText: formatCount(expiringCount),
          })}
          subtitle={t("approvals.expiring.subtitle")}
          leading={<IconTile icon={Clock} tone="warning" size={sizes.touchTarget} />}
          onPress={() => navigation.navigate("ExpiringDocuments")}
        />
      )}
    </RowGroup>
  );
}
