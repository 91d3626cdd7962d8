import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { VendorSummary } from "../../api/generated";
import { useVendorList } from "../../api/lists/vendors";
import { FilterChips } from "../../components/FilterChips";
import { SearchField } from "../../components/form/SearchField";
import { IconButton } from "../../components/IconButton";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { VendorAvatar } from "../../components/vendors/VendorAvatar";
import { VendorStatusBadge } from "../../components/vendors/VendorStatusBadge";
import { ReviewShortcuts } from "./ReviewShortcuts";
import { useVendorSearch } from "./useVendorSearch";

const STATUS_FILTERS = ["all", "pending", "approved", "locked", "suspended", "denied"] as const;

type StatusFilter = (typeof STATUS_FILTERS)[number];

export function VendorsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [statusFilter, setStatusFilter] = useState<StatusFilter>("all");
  const vendorList = useVendorList();
  const vendorCount = vendorList.currentData?.length ?? 0;
  const matchingVendors = useVendorSearch(vendorList.currentData, searchText)?.filter(
    ({ status }) => statusFilter === "all" || status === statusFilter,
  );
  const inviteAction = {
    label: t("approvals.vendors.invite"),
    onPress: (): void => navigation.navigate("InviteVendor"),
  };

  return (
    <ListScreen
      title={t("approvals.vendors.title")}
      subtitle={
        vendorCount > 0
          ? t("approvals.vendors.vendorCount", { count: vendorCount })
          : t("approvals.vendors.subtitle")
      }
      actions={<IconButton icon={Add} variant="primary" {...inviteAction} />}
      list={{ ...vendorList, currentData: matchingVendors }}
      listHeader={
        vendorCount > 0 && (
          <>
            <SearchField
              label={t("approvals.vendors.search")}
              value={searchText}
              onChange={setSearchText}
            />
            <FilterChips
              label={t("approvals.vendors.filter")}
              options={STATUS_FILTERS.map((value) => ({
                value,
                label: t(`approvals.vendorStatus.${value}`),
              }))}
              value={statusFilter}
              onChange={setStatusFilter}
            />
            {searchText === "" && statusFilter === "all" && <ReviewShortcuts />}
          </>
        )
      }
      renderItem={(vendor) => <VendorRow vendor={vendor} />}
      emptyState={
        vendorCount > 0 ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={Briefcase}
            title={t("approvals.vendors.emptyTitle")}
            message={t("approvals.vendors.emptyMessage")}
            action={inviteAction}
          />
        )
      }
    />
  );
}

// Each keystroke renders the screen once before its search result changes the rows.
const VendorRow = memo(function VendorRow({ vendor }: { vendor: VendorSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowCard
      title={vendor.name}
      subtitle={t("approvals.vendor.employeeCount", { count: vendor.employeeCount })}
      leading={<VendorAvatar name={vendor.name} />}
      trailing={vendor.status && <VendorStatusBadge status={vendor.status} />}
      hasChevron={false}
      onPress={() => navigation.navigate("VendorDetail", { vendorId: vendor.id })}
    />
  );
});
