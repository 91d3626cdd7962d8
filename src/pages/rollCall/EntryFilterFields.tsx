import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips } from "../../components/FilterChips";
import { SearchField } from "../../components/form/SearchField";
import type { EntryFilter } from "./useEntryFilter";

export function EntryFilterFields({ filter }: { filter: EntryFilter }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t("rollCall.active.search")}
        value={filter.searchText}
        onChange={filter.setSearchText}
      />
      <FilterChips
        label={t("rollCall.active.filter")}
        options={[
          { value: false, label: t("rollCall.active.everyone") },
          { value: true, label: t("rollCall.unaccounted") },
        ]}
        value={filter.isUnaccountedOnly}
        onChange={filter.setUnaccountedOnly}
      />
    </>
  );
}
