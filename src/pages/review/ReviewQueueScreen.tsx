import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReviewItem } from "../../api/generated";
import { useReviewItemList } from "../../api/lists/reviews";
import { AppText } from "../../components/AppText";
import { documentIcons } from "../../components/documents/documentIcons";
import { IconTile } from "../../components/IconTile";
import { ListHeading } from "../../components/ListHeading";
import { Portrait } from "../../components/Portrait";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { VendorAvatar } from "../../components/vendors/VendorAvatar";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { sizes } from "../../theme/tokens";
import { formatDate, getLocalDate, getToday } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";
import { useReviewNavigation } from "./useReviewNavigation";

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const itemList = useReviewItemList();

  function renderItem(item: ReviewItem, index: number): ReactElement {
    const isFirstOfKind = itemList.currentData?.[index - 1]?.kind !== item.kind;
    return (
      <>
        {isFirstOfKind && <ListHeading title={t(`approvals.queue.kinds.${item.kind}`)} />}
        <ReviewItemRow item={item} />
      </>
    );
  }

  return (
    <ListScreen
      title={t("approvals.queue.title")}
      subtitle={t("approvals.queue.subtitle")}
      list={itemList}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon={TickCircle}
          tone="success"
          title={t("approvals.queue.emptyTitle")}
          message={t("approvals.queue.emptyMessage")}
        />
      }
    />
  );
}

function ReviewItemRow({ item }: { item: ReviewItem }): ReactElement {
  const { documentType, employeeName, vendorName, portraitId } = item;
  const { t } = useTranslation();
  const { openItem } = useReviewNavigation();
  const timezone = useFacilityTimezone();
  const submittedOn = getLocalDate(item.submittedAt, timezone);
  const sharedProps = {
    trailing: (
      <AppText variant="secondary" color="textSecondary">
        {submittedOn === getToday(timezone)
          ? t("common.today")
          : formatDate(submittedOn, "monthDay")}
      </AppText>
    ),
    hasChevron: false,
    onPress: (): void => openItem(item),
  };

  if (documentType) {
    return (
      <RowCard
        {...sharedProps}
        title={t(`documentTypes.${documentType}`)}
        subtitle={joinDetails(employeeName, vendorName)}
        leading={<IconTile icon={documentIcons[documentType]} size={sizes.touchTarget} />}
      />
    );
  }
  if (employeeName) {
    return (
      <RowCard
        {...sharedProps}
        title={employeeName}
        subtitle={vendorName}
        leading={<Portrait name={employeeName} portraitId={portraitId} />}
      />
    );
  }
  return (
    <RowCard
      {...sharedProps}
      title={vendorName}
      subtitle={t("approvals.queue.vendorRequest")}
      leading={<VendorAvatar name={vendorName} />}
    />
  );
}
