import ArchiveBook from "iconsax-react-nativejs/dist/esm/ArchiveBook";
import DocumentDownload from "iconsax-react-nativejs/dist/esm/DocumentDownload";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AuditCategory } from "../../api/generated";
import { type AuditFilter, useAuditEventList } from "../../api/lists/auditEvents";
import { FilterChips } from "../../components/FilterChips";
import { SearchField } from "../../components/form/SearchField";
import { IconButton } from "../../components/IconButton";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useCsvExport } from "../../hooks/useCsvExport";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { englishCatalog } from "../../i18n/en";
import { spacing } from "../../theme/tokens";
import { AuditEventCard } from "./AuditEventCard";
import { type DateRange, describeDateRange } from "./dateRange";
import { DateRangeButton } from "./DateRangeButton";

const CATEGORIES = Object.keys(englishCatalog.audit.categories) as AuditCategory[];

export function AuditTrailScreen(): ReactElement {
  const { t } = useTranslation();
  const exportCsv = useCsvExport();
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState<AuditCategory>();
  const [dateRange, setDateRange] = useState<DateRange>({});
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filter: AuditFilter = { search, category, ...dateRange };
  const eventList = useAuditEventList(filter);

  return (
    <ListScreen
      title={t("audit.title")}
      subtitle={describeDateRange(dateRange) ?? t("audit.subtitle")}
      actions={
        <IconButton
          icon={DocumentDownload}
          label={t("audit.exportCsv")}
          onPress={() =>
            exportCsv({ path: "/audit-events/csv", params: filter, title: t("audit.title") })
          }
        />
      }
      listHeader={
        <>
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField label={t("audit.search")} value={searchText} onChange={setSearchText} />
            </View>
            <DateRangeButton value={dateRange} onChange={setDateRange} />
          </View>
          <FilterChips
            label={t("audit.category")}
            options={[
              { value: undefined, label: t("audit.allCategories") },
              ...CATEGORIES.map((value) => ({ value, label: t(`audit.categories.${value}`) })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      list={eventList}
      renderItem={(event, index) => (
        <AuditEventCard event={event} previousEvent={eventList.currentData?.[index - 1]} />
      )}
      emptyState={
        Object.values(filter).some(Boolean) ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={ArchiveBook}
            title={t("audit.emptyTitle")}
            message={t("audit.emptyMessage")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  searchField: { flex: 1 },
});
